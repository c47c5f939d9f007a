import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { markCallScreenVisible, useActiveCall, useCallFailure } from '@/features/group-call';
import type { PageProps } from '@/shared/navigation';

import { ActiveCallScreen } from './ActiveCallScreen';
import { CallFailureScreen } from './CallFailureScreen';
import { CallPreviewScreen } from './CallPreviewScreen';

export function CallPage(): ReactNode {
  const { eventId } = useRoute<PageProps<'Call'>['route']>().params;
  const activeCall = useActiveCall(eventId);
  const failure = useCallFailure(eventId);

  useFocusEffect(useCallback(() => markCallScreenVisible(eventId), [eventId]));

  if (activeCall) return <ActiveCallScreen activeCall={activeCall} />;
  if (failure) return <CallFailureScreen eventId={eventId} failure={failure} />;
  return <CallPreviewScreen eventId={eventId} />;
}
