import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/font-scale';
import { IconTile } from './IconTile';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown in an IconTile before the text. Large text takes its space. */
  icon?: IconComponent;
  /** Any other element before the text, such as an Avatar. */
  leading?: ReactNode;
  /** An element with text, such as an amount, a Badge or a Button. Large text moves it below. */
  detail?: ReactNode;
  /** An element of fixed width, such as an icon or a switch. It stays at the trailing edge. */
  trailing?: ReactNode;
  onPress?(): void;
  /** By default, a pressable row without `detail` or `trailing` has a chevron. */
  hasChevron?: boolean;
  /** Truncates the title and the subtitle; large text gets twice the lines. By default they wrap. */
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
  detail,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !detail && !trailing,
  numberOfLines,
  isDestructive,
  isDisabled,
  className = '',
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const maxLineCount = numberOfLines && isLargeText ? numberOfLines * 2 : numberOfLines;
  const rowClassName = `min-h-14 flex-row items-center gap-3 ${isLargeText ? 'py-3.5' : 'py-[9px]'} ${isDisabled ? 'opacity-40' : ''} ${className}`;
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View className="flex-1 gap-px">
        <Text
          weight="semibold"
          color={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="foreground-muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detail ? <View className="items-start pt-1">{detail}</View> : null}
      </View>
      {!isLargeText && detail ? <View className="max-w-[50%] items-end">{detail}</View> : null}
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
