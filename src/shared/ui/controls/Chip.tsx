import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** If defined, the chip has the role `radio`; otherwise `button`. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  isDisabled = false,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'foreground';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={ariaLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center py-[3px] ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-[38px] flex-row items-center gap-1.5 rounded-sheet border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border-strong bg-card'}`}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
