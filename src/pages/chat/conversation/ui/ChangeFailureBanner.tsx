import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeEntries } from '@/features/send-message';
import { getErrorMessage } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { Banner, FontScaleLimit } from '@/shared/ui';

/** Reports the chat's oldest vote, tick, reaction, edit or deletion that failed or was rejected. */
export function ChangeFailureBanner({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const entry = useChangeEntries(chatId).find(({ status }) => status !== 'pending');

  if (!entry) return null;
  return (
    <FontScaleLimit>
      <Banner
        tone="danger"
        message={`${t(`changeFailed.${entry.payload.change.type}`)} ${getErrorMessage(entry.error)}`}
        action={
          entry.status === 'failed'
            ? { label: t('message.retry'), onPress: () => void outbox.retryEntry(entry.id) }
            : { label: t('message.discard'), onPress: () => void outbox.discardEntries([entry.id]) }
        }
        className="mx-3 my-2"
      />
    </FontScaleLimit>
  );
}
