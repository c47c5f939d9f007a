import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { IconTile } from './IconTile';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown in an IconTile before the text. */
  icon?: IconComponent;
  /** Any other element before the text, such as an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** By default, a pressable row without `trailing` has a chevron. */
  hasChevron?: boolean;
  /** Truncates the title and the subtitle. By default they wrap. */
  numberOfLines?: number;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Layout only. The row has no horizontal padding of its own. */
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  numberOfLines,
  isDestructive,
  isDisabled,
  className = '',
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const rowClassName = `min-h-14 flex-row items-center gap-3 py-[9px] ${isDisabled ? 'opacity-40' : ''} ${className}`;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View className="flex-1 gap-px">
        <Text
          weight="semibold"
          color={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="foreground-muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="foreground-subtle" />}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} className={rowClassName}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={rowClassName}
    >
      {content}
    </Touchable>
  );
}
