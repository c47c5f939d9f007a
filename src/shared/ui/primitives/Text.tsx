import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../config';
import { useThemeColors } from '../theme/color-scheme';
import { useMaxFontScale } from '../theme/font-scale';
import { AlertText } from './AlertText';

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  /** The default is `body`. */
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorToken;
  /** Gives all digits one width, for amounts and times. */
  isTabular?: boolean;
  /** Layout and alignment only. Size, weight and colour classes have no effect. */
  className?: string;
}

export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useThemeColors();
  const { weight: variantWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
  const maxFontScale = useMaxFontScale(maxScale);
  const liveRegion = textProps['aria-live'];
  const TextComponent = textProps.role === 'alert' ? AlertText : NativeText;

  return (
    <TextComponent
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        { ...metrics, color: colors[color], fontFamily: FONT_FAMILIES[weight ?? variantWeight] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
