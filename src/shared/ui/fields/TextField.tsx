import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { useIsLargeText } from '../theme/font-scale';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps, FieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  /** Elements inside the box, before and after the input. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled input. It takes every TextInput prop, such as `value`, `onChangeText` and `ref`. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      className={className}
    >
      <View className={getFieldBoxClassName(error, isFocused)}>
        {icon && !isLargeText && <Icon icon={icon} color="foreground-muted" />}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={`flex-1 self-stretch px-0 py-3 ${inputProps.multiline ? 'max-h-48 min-h-24' : ''}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
