import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Icon, Text } from '@/shared/ui';

import type { ListDraft } from '../../model/list-draft';

interface PastePreviewProps {
  list: ListDraft;
  onSend(): void;
  onKeepAsText(): void;
}

export function PastePreview({ list, onSend, onKeepAsText }: PastePreviewProps): ReactNode {
  const { t } = useTranslation('chat');

  return (
    <>
      <ScrollView
        className="max-h-56 rounded-card bg-surface"
        contentContainerClassName="gap-2 p-3.5"
      >
        <Text aria-live="polite" variant="caption" weight="semibold" color="primary">
          {t(`${list.kind}.pasteTitle`)}
        </Text>
        {list.title !== '' && <Text weight="semibold">{list.title}</Text>}
        {list.items.map(({ text, isDone }, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <Icon icon={isDone ? CircleCheck : Circle} size={18} color="foreground-muted" />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </ScrollView>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('composer.keepAsText')}
          onPress={onKeepAsText}
          className="flex-1"
        />
        <Button label={t('composer.send')} onPress={onSend} className="flex-1" />
      </View>
    </>
  );
}
