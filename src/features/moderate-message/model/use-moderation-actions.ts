import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/shared/ui';

import { confirmBlock, removeBlock, useBlockedUserIds } from './blocks';
import { openReportSheet } from './report-store';

interface ModerationTarget {
  messageId: string;
  senderId: string;
  senderName: string;
}

/** Returns a function that lists the report and block actions for another person's message. */
export function useModerationActions(): (target: ModerationTarget) => SheetAction[] {
  const { t } = useTranslation('account');
  const blockedUserIds = useBlockedUserIds();

  return ({ messageId, senderId, senderName: name }) => [
    { label: t('report.action'), icon: Flag, onPress: () => openReportSheet(messageId) },
    blockedUserIds.has(senderId)
      ? {
          label: t('blocks.unblock', { name }),
          icon: Ban,
          onPress: () => void removeBlock(senderId, name),
        }
      : {
          label: t('blocks.block', { name }),
          icon: Ban,
          isDestructive: true,
          onPress: () => void confirmBlock(senderId, name),
        },
  ];
}
