import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TextInput } from '@/shared/ui';

import { CODE_LENGTH, parseCodeInput } from '../model/code-input';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeInputProps {
  code: string;
  onChange(code: string): void;
  isInvalid: boolean;
}

/** One invisible input lies over the boxes, so that autofill, paste and backspace are native. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps): ReactNode {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);

  function getBoxClassName(index: number): string {
    if (isInvalid) return 'border border-danger bg-danger-soft';
    if (isFocused && index === code.length) return 'border-2 border-primary bg-card';
    return 'border border-border-strong bg-card';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-control ${getBoxClassName(index)}`}
          >
            <Text variant="display" weight="semibold" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute inset-0"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
