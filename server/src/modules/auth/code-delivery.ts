import type { ServerContext } from '../../context.ts';
import { ApiError, UnavailableError, ValidationError } from '../../http/errors.ts';
import { createSmsLimit, runWithinLimit } from './limits.ts';
import type { CodeRecipient } from './schemas.ts';

export const CODE_LIFETIME_MINUTES = 10;

function sendCodeByEmail(context: ServerContext, address: string, code: string): Promise<void> {
  return context.adapters.emailSender.sendEmail({
    to: address,
    subject: `${code} is your Wayfolk code`,
    text: [
      `Your Wayfolk code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  });
}

async function sendCodeBySms(context: ServerContext, address: string, code: string): Promise<void> {
  const { smsSender } = context.adapters;
  if (!smsSender) {
    throw new ValidationError('sign_in_method_unavailable', 'channel phone is not configured');
  }
  const text = `Your Wayfolk code is ${code}. Don't share it with anyone.`;
  await runWithinLimit(createSmsLimit(context), () => smsSender.sendSms({ to: address, text }));
}

/** Sends within the request and not in a job, so that the user learns of a failure. */
export async function deliverCode(
  context: ServerContext,
  { channel, address }: CodeRecipient,
  code: string,
): Promise<void> {
  const sendCode = channel === 'email' ? sendCodeByEmail : sendCodeBySms;
  try {
    await sendCode(context, address, code);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // An SMTP rejection repeats the recipient.
    const reason = String(error).replaceAll(address, '[address]');
    context.logger.error({ channel, reason }, 'code delivery failed');
    throw new UnavailableError(`${channel}_delivery_failed`, `the ${channel} code was not sent`);
  }
}
