import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, IconButton, TextInput, type ButtonAction } from '@/shared/ui';

import { MAX_BODY_LENGTH } from '../../model/message-limits';

interface ComposerInputProps {
  text: string;
  onChangeText(text: string): void;
  submitAction: Required<ButtonAction>;
  autoFocus?: boolean;
  /** A button before the input. */
  leading?: ReactNode;
  /** A button at the end of the input. */
  trailing?: ReactNode;
}

/** It has no `maxLength`, which would truncate a long paste silently. */
export function ComposerInput({
  text,
  onChangeText,
  submitAction,
  autoFocus,
  leading,
  trailing,
}: ComposerInputProps): ReactNode {
  const { t } = useTranslation('chat');
  const bodyLength = text.trim().length;
  const excessLength = bodyLength - MAX_BODY_LENGTH;

  return (
    <>
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={t('composer.tooLong', { limit: MAX_BODY_LENGTH, count: excessLength })}
        />
      )}
      <View className="flex-row items-end gap-2.5">
        {leading && <View className="-mx-2.5">{leading}</View>}
        <View className="flex-1 flex-row items-end overflow-hidden rounded-[22px] bg-surface">
          <TextInput
            multiline
            autoFocus={autoFocus}
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={onChangeText}
            className="max-h-36 min-h-11 flex-1 px-4 py-3"
          />
          {trailing}
        </View>
        <IconButton
          {...submitAction}
          variant="primary"
          isDisabled={bodyLength === 0 || excessLength > 0}
        />
      </View>
    </>
  );
}
