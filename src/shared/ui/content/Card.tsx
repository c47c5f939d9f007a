import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../../config';
import { Touchable } from '../primitives/Touchable';

const VARIANT_CLASS_NAMES = {
  outlined: 'border border-border bg-card',
  surface: 'bg-surface',
  /** Deep teal. Its text uses `on-hero` and `on-hero-muted`. */
  hero: 'bg-hero',
};

const PADDING_CLASS_NAMES = {
  regular: 'p-4',
  /** For ListRows, which have their own vertical padding. */
  rows: 'px-3.5 py-0.5',
  none: '',
};

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  padding?: keyof typeof PADDING_CLASS_NAMES;
  /** Makes the whole card one button. */
  onPress?(): void;
  /** Layout only, such as `flex-row gap-3`. */
  className?: string;
  'aria-label'?: string;
}

export function Card({
  variant = 'outlined',
  padding = 'regular',
  onPress,
  className = '',
  ...otherProps
}: CardProps): ReactNode {
  const containerProps = {
    ...otherProps,
    className: `overflow-hidden rounded-card ${VARIANT_CLASS_NAMES[variant]} ${PADDING_CLASS_NAMES[padding]} ${className}`,
    style: variant === 'outlined' && SHADOWS.card,
  };
  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()} />
  ) : (
    <View {...containerProps} />
  );
}
