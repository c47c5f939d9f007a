import { ConfigError, type ProductionConfig } from '../config.ts';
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

async function createMediaStore(config: ProductionConfig): Promise<MediaStore> {
  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint, S3_REGION: region } = config;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  const hasS3Setting = [bucket, endpoint, accessKeyId, secretAccessKey].some(Boolean);
  if (!hasS3Setting) return createDirectoryMediaStore(config.MEDIA_DIRECTORY);
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new ConfigError(
      'Invalid configuration: S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together',
    );
  }

  // Imported here, so that a server with a media directory does not load the SDK.
  const { createS3MediaStore } = await import('./s3-media-store.ts');
  return createS3MediaStore({
    bucket,
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
  });
}

export async function createProductionAdapters(config: ProductionConfig): Promise<ServerAdapters> {
  return {
    emailSender: createSmtpEmailSender(config.SMTP_URL, config.EMAIL_FROM),
    smsSender: config.SMS_GATEWAY_URL
      ? createHttpSmsSender(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : undefined,
    pushGateway: config.PUSH_GATEWAY_URL
      ? createHttpPushGateway(config.PUSH_GATEWAY_URL, config.IOS_BUNDLE_ID)
      : undefined,
    mediaStore: await createMediaStore(config),
    ocrEngine: createOcrEngine(),
    identityProviders: createIdentityProviders(config),
  };
}
