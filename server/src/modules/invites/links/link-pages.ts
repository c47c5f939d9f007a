import type { ServerContext } from '../../../context.ts';
import { ApiError } from '../../../http/errors.ts';
import { formatMoney } from '../../../money.ts';
import { previewClaim } from '../../guests/index.ts';
import { previewInvite } from '../join-service.ts';
import type { InvitePreview } from '../schemas.ts';
import type { LinkPage } from './render-page.ts';

const REASONS_BY_ERROR_CODE: Record<string, string> = {
  invite_expired: 'This event has already ended. Ask the organiser for a link to the next one.',
  invite_revoked: 'The organiser has revoked this link. Ask them for a new one.',
  claim_used: 'This link has already been used.',
  event_cancelled: 'The organiser has cancelled this event.',
};

function formatDates({ startAt, endAt, timezone }: InvitePreview): string {
  const formatter = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: timezone });
  return formatter.formatRange(new Date(startAt), new Date(endAt));
}

function formatPrice({ isPaid, priceMinor, currency }: InvitePreview): string {
  return isPaid ? `${formatMoney(priceMinor, currency)} per person` : 'Free';
}

export function buildRefusalPage(error: unknown): LinkPage {
  if (!(error instanceof ApiError)) throw error;
  const reason = REASONS_BY_ERROR_CODE[error.code];
  return {
    status: error.status,
    title: reason ? 'Invite expired' : "This link doesn't work",
    lines: [reason ?? 'Check that you have the whole link, or ask for a new one.'],
  };
}

export async function buildJoinPage(context: ServerContext, token: string): Promise<LinkPage> {
  const preview = await previewInvite(context, token);
  return {
    status: 200,
    eyebrow: "You're invited",
    title: preview.title,
    lines: [
      `${formatDates(preview)} · ${preview.originLabel}`,
      `Organised by ${preview.organiserName} · ${formatPrice(preview)}`,
      preview.isFull ? 'Every place is taken for now.' : `${preview.participantCount} going`,
    ],
    appPath: `/join/${token}`,
  };
}

export async function buildClaimPage(context: ServerContext, token: string): Promise<LinkPage> {
  const { eventTitle, guestName } = await previewClaim(context, token);
  return {
    status: 200,
    eyebrow: 'Your place is waiting',
    title: eventTitle,
    lines: [
      `You were added as ${guestName}. Open the app to see the plan and your share of the costs.`,
    ],
    appPath: `/claim/${token}`,
  };
}
