import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheSavedEvent } from '@/entities/event';
import { useUpdateEvent, type Event } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, BottomBar, Button, showToast } from '@/shared/ui';

import { promptVerification } from '../model/prompt-verification';

export function PublishBar({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const { mutate, isPending, error } = useUpdateEvent({
    mutation: {
      onSuccess(publishedEvent) {
        cacheSavedEvent(publishedEvent);
        showToast(t('detail.published'), { tone: 'success' });
      },
      onError({ code }) {
        if (code === 'verification_required') void promptVerification({ isDraftKept: true });
      },
    },
  });

  return (
    <BottomBar>
      {error && error.code !== 'verification_required' && (
        <Banner tone="danger" message={getErrorMessage(error)} />
      )}
      <Button
        label={t('form.publish')}
        isLoading={isPending}
        onPress={() => mutate({ id: event.id, data: { status: 'published' } })}
      />
    </BottomBar>
  );
}
