import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';
import { useMenuTrigger } from '../../model/use-menu-trigger';
import { Bubble } from './Bubble';
import { MessageStatus } from './MessageStatus';

interface ListCardProps {
  row: MessageRow;
  title: string;
  /** Follows the sender's name. */
  summary: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

/** The frame of a poll or a checklist. */
export function ListCard({ row, title, summary, action, children }: ListCardProps): ReactNode {
  const { t } = useTranslation('chat');
  const getPerson = usePersonLookup();
  const { accessibilityProps } = useMenuTrigger(row.message);
  const senderName = row.isOwn ? t('you') : getPerson(row.message.senderId).displayName;

  return (
    <Bubble row={row} variant="card" hasControls className="px-3 pt-2.5">
      <View {...accessibilityProps} className="gap-0.5 pb-2">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="foreground-muted">
          {senderName} · {summary}
        </Text>
      </View>
      {children}
      <View className="min-h-8 flex-row items-center gap-2">
        {action && (
          <Touchable onPress={action.onPress} className="min-h-11 flex-1 justify-center">
            <Text variant="label" weight="semibold" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
        <MessageStatus row={row} color="foreground-muted" />
      </View>
    </Bubble>
  );
}
