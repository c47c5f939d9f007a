import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSchemas } from '@/shared/api';
import { BottomBar, IconButton, TextInput } from '@/shared/ui';

interface CaptionBarProps {
  caption: string;
  itemCount: number;
  onChangeCaption(caption: string): void;
  onSend(): void;
}

export function CaptionBar({
  caption,
  itemCount,
  onChangeCaption,
  onSend,
}: CaptionBarProps): ReactNode {
  const { t } = useTranslation('media');
  return (
    <BottomBar className="flex-row items-end">
      <View className="min-h-11 flex-1 justify-center rounded-full bg-surface">
        <TextInput
          aria-label={t('review.caption')}
          placeholder={t('review.caption')}
          returnKeyType="done"
          maxLength={requestSchemas.editMessageBodyBodyMax}
          value={caption}
          onChangeText={onChangeCaption}
          className="px-4 py-3"
        />
      </View>
      <IconButton
        variant="primary"
        icon={ArrowUp}
        label={t('review.send', { count: itemCount })}
        onPress={onSend}
      />
    </BottomBar>
  );
}
