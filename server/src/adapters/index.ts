import type { ProductionConfig } from '../config.ts';
import { createDirectoryMediaStore } from './directory-media-store.ts';
import { createSmtpEmailSender, type EmailSender } from './email-sender.ts';
import { createIdentityProviders, type IdentityProviders } from './identity-provider.ts';
import type { MediaStore } from './media-store.ts';
import { createOcrEngine, type OcrEngine } from './ocr-engine.ts';
import { createHttpPushGateway, type PushGateway } from './push-gateway.ts';
import { createHttpSmsSender, type SmsSender } from './sms-sender.ts';

/** The server's connections to outside services. An optional adapter is absent if unconfigured. */
export interface ServerAdapters {
  emailSender: EmailSender;
  smsSender?: SmsSender;
  pushGateway?: PushGateway;
  mediaStore: MediaStore;
  ocrEngine: OcrEngine;
  identityProviders?: IdentityProviders;
}

export function createProductionAdapters(config: ProductionConfig): ServerAdapters {
  return {
    emailSender: createSmtpEmailSender(config.SMTP_URL, config.EMAIL_FROM),
    smsSender: config.SMS_GATEWAY_URL
      ? createHttpSmsSender(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : undefined,
    pushGateway: config.PUSH_GATEWAY_URL
      ? createHttpPushGateway(config.PUSH_GATEWAY_URL, config.IOS_BUNDLE_ID)
      : undefined,
    mediaStore: createDirectoryMediaStore(config.MEDIA_DIRECTORY),
    ocrEngine: createOcrEngine(),
    identityProviders: createIdentityProviders(config),
  };
}
