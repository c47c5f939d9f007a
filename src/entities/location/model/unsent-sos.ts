import { outbox } from '@/shared/outbox';

/** The outbox kind of a new SOS. */
export const SOS_OPERATION_KIND = 'sos.raise';

export function hasUnsentSos({ entries } = outbox.state.getState()): boolean {
  return entries.some(({ kind, status }) => kind === SOS_OPERATION_KIND && status !== 'rejected');
}
