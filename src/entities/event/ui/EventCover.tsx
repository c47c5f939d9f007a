import type { ComponentProps, ReactNode } from 'react';

import type { Event } from '@/shared/api';
import { Cover } from '@/shared/ui';

interface EventCoverProps extends Omit<ComponentProps<typeof Cover>, 'type' | 'seed'> {
  event: Pick<Event, 'id' | 'type'>;
}

export function EventCover({ event, ...coverProps }: EventCoverProps): ReactNode {
  return <Cover type={event.type} seed={event.id} {...coverProps} />;
}
