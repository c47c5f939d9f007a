import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/shared/config';
import { Text } from '@/shared/ui';

/** The mean width of an amount's characters in Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** The screen's margins, and either a card's padding or an avatar. */
const RESERVED_WIDTH = 88;

interface AmountTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  /** A formatted amount. */
  children: string;
}

/** Limits the font size, so that an amount that has a row to itself never breaks between digits. */
export function AmountText({ variant = 'body', style, ...textProps }: AmountTextProps): ReactNode {
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const maxFontSize = availableWidth / (textProps.children.length * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize, maxFontSize);

  return (
    <Text
      weight={variant === 'body' ? 'semibold' : undefined}
      {...textProps}
      variant={variant}
      isTabular
      maxFontSizeMultiplier={Math.min(TEXT_VARIANTS[variant].maxScale, maxFontSize / fontSize)}
      style={[{ fontSize }, style]}
    />
  );
}
