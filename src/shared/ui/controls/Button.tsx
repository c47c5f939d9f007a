import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/font-scale';
import { SOFT_TONES, SOLID_TONES, type ToneStyle } from '../theme/tones';

const VARIANTS = {
  primary: SOLID_TONES.primary,
  secondary: { className: 'border border-border-strong bg-card', color: 'foreground' },
  soft: SOFT_TONES.primary,
  danger: SOLID_TONES.danger,
  text: { className: '', color: 'primary' },
  dangerText: { className: '', color: 'danger' },
  onHero: { className: 'bg-on-hero', color: 'hero' },
} satisfies Record<string, ToneStyle>;

const SIZE_CLASS_NAMES = {
  regular: 'min-h-[52px] gap-2 rounded-control px-4 py-2',
  small: 'min-h-9 gap-1.5 rounded-sheet px-4 py-1.5',
};

/** A labelled action that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconComponent;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** `regular` is 52 high. `small` is a pill, 36 high, in a 44-point target. */
  size?: keyof typeof SIZE_CLASS_NAMES;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout only, such as `flex-1` or `self-start`. */
  className?: string;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  className = '',
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center ${isSmall ? 'py-1' : ''} ${className}`}
    >
      <View
        className={`flex-row items-center justify-center ${SIZE_CLASS_NAMES[size]} ${variantClassName} ${isDisabled ? 'opacity-40' : ''}`}
      >
        {isLoading && <Spinner color={color} />}
        {!isLoading && !isLargeText && icon && (
          <Icon icon={icon} color={color} size={isSmall ? 16 : 20} />
        )}
        <Text
          variant={isSmall ? 'label' : 'control'}
          weight="semibold"
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
