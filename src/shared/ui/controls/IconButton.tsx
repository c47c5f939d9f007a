import type { ReactNode } from 'react';

import { SHADOWS, type ColorToken } from '../../config';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ToneStyle } from '../theme/tones';

const VARIANTS = {
  plain: { className: 'h-11 w-11', color: 'foreground' },
  primary: { className: 'h-11 w-11 rounded-full bg-primary', color: 'on-primary' },
  surface: { className: 'h-11 w-11 rounded-full bg-surface', color: 'foreground' },
  /** Over a cover or a map. */
  floating: { className: 'h-11 w-11 rounded-full bg-raised', color: 'foreground' },
  /** Beside a Button, at the same height. */
  outline: {
    className: 'h-[52px] w-[52px] rounded-control border border-border-strong bg-card',
    color: 'foreground',
  },
} satisfies Record<string, ToneStyle>;

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's icon colour. */
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''}`}
      style={variant === 'floating' && SHADOWS.control}
    >
      <Icon icon={icon} color={color} size={variant === 'plain' ? 24 : 22} />
    </Touchable>
  );
}
