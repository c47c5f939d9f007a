import type { EmailSender } from '../src/adapters/email-sender.ts';
import type { PushDelivery, PushGateway } from '../src/adapters/push-gateway.ts';
import type { SmsSender } from '../src/adapters/sms-sender.ts';

export interface FakeCodeSender extends EmailSender, SmsSender {
  getLastCode(address: string): string | undefined;
}

export interface FakePushGateway extends PushGateway {
  listPushes(userId: string): Pick<PushDelivery, 'title' | 'body' | 'data'>[];
}

/** Records the sign-in code of each email and SMS instead of sending it. */
export function createFakeCodeSender(
  onCode?: (address: string, code: string) => void,
): FakeCodeSender {
  const codesByAddress = new Map<string, string>();

  async function recordCode({ to, text }: { to: string; text: string }): Promise<void> {
    const code = text.match(/\b\d{6}\b/)?.[0];
    if (!code) return;
    codesByAddress.set(to, code);
    onCode?.(to, code);
  }

  return {
    sendEmail: recordCode,
    sendSms: recordCode,
    getLastCode: (address) => codesByAddress.get(address),
  };
}

export function createFakePushGateway(): FakePushGateway {
  const deliveries: PushDelivery[] = [];
  return {
    async deliverPush(delivery) {
      deliveries.push(delivery);
    },
    listPushes: (userId) =>
      deliveries
        .filter((delivery) => delivery.userIds.includes(userId))
        .map(({ title, body, data }) => ({ title, body, data })),
  };
}
