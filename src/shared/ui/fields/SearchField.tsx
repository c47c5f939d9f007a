import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { FontScaleLimit } from '../theme/font-scale';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, className = '', ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-full bg-surface pl-3.5 ${className}`}
    >
      <Icon icon={Search} size={18} color="foreground-muted" />
      <FontScaleLimit>
        <TextInput
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          {...inputProps}
          className="flex-1 self-stretch px-0 py-2"
        />
      </FontScaleLimit>
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={CircleX} size={18} color="foreground-muted" />
        </Touchable>
      )}
    </View>
  );
}
