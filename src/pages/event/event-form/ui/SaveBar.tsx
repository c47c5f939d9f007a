import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event, EventInput } from '@/shared/api';
import { Banner, BottomBar, Button } from '@/shared/ui';

interface SaveBarProps {
  /** Undefined for a new event. */
  event?: Event;
  errorMessage?: string;
  /** The status of the save in progress. */
  pendingStatus?: EventInput['status'];
  onSave(status: EventInput['status']): void;
}

export function SaveBar({ event, errorMessage, pendingStatus, onSave }: SaveBarProps): ReactNode {
  const { t } = useTranslation('event');
  const isPublished = event !== undefined && event.status !== 'draft';
  const publishLabel = t(event ? 'form.publish' : 'form.create');

  return (
    <BottomBar>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-2.5">
        {!isPublished && (
          <Button
            variant="secondary"
            label={t('form.saveDraft')}
            isLoading={pendingStatus === 'draft'}
            isDisabled={pendingStatus === 'published'}
            onPress={() => onSave('draft')}
            className="grow"
          />
        )}
        <Button
          label={isPublished ? t('form.saveChanges') : publishLabel}
          isLoading={pendingStatus === 'published'}
          isDisabled={pendingStatus === 'draft'}
          onPress={() => onSave('published')}
          className="grow-[4]"
        />
      </View>
    </BottomBar>
  );
}
