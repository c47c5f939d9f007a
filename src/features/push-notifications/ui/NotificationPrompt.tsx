import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '@/shared/ui';

import { usePromptStore } from '../model/prompt-store';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../model/use-notification-permission';
import { PermissionRequestCard } from './PermissionRequestCard';

function markAnswered(): void {
  void usePromptStore.setState({ isAnswered: true });
}

/** Offers notifications in a chat until the user has answered once. */
export function NotificationPrompt(): ReactNode {
  const permission = useNotificationPermission();
  const isAnswered = usePromptStore((state) => state.isAnswered);
  if (permission !== 'undetermined' || isAnswered) return null;

  return (
    <FontScaleLimit>
      <View className="px-3 py-2">
        <PermissionRequestCard
          onAllow={() => void requestNotificationPermission().finally(markAnswered)}
          onDismiss={markAnswered}
        />
      </View>
    </FontScaleLimit>
  );
}
