import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

export interface FieldProps {
  label?: string;
  /** Replaces `hint` and marks the field. */
  error?: string;
  hint?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

/** The classes of the box around a field's value. */
export function getFieldBoxClassName(error: string | undefined, isFocused = false): string {
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border-strong';
  return `min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-card px-3.5 ${error ? 'border-danger' : validBorderClassName}`;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  className = '',
  children,
}: FieldProps & { children?: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="label" color="foreground-muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
