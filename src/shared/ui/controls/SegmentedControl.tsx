import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../../config';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/font-scale';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. Each segment has the role `radio`. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foreground' : 'foreground-muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 p-[3px] ${isLargeText ? 'max-w-full grow' : 'flex-1'}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-1 py-1.5 ${isSelected ? 'bg-raised' : 'bg-surface'}`}
              style={isSelected && SHADOWS.control}
            >
              {option.icon && !isLargeText && <Icon icon={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={1.5}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
