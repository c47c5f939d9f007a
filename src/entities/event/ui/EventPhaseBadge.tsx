import type { ReactNode } from 'react';

import type { Event } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import { Badge } from '@/shared/ui';

import { getEventPhase } from '../lib/event-phase';
import { formatEventPhase } from '../lib/event-text';

/** For use on a cover. */
export function EventPhaseBadge({ event }: { event: Event }): ReactNode {
  const nowMs = useNow();
  const isLive = getEventPhase(event, nowMs) === 'live';

  return (
    <Badge
      isSolid
      label={formatEventPhase(event, nowMs)}
      tone={isLive ? 'danger' : 'neutral'}
      hasDot={isLive}
    />
  );
}
