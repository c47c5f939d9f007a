import { postJson } from './post-json.ts';

export interface Sms {
  /** In E.164 format. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

export function createHttpSmsSender(gatewayUrl: string, bearerToken?: string): SmsSender {
  return { sendSms: (sms) => postJson(gatewayUrl, sms, bearerToken) };
}
