import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { SCENE_PALETTES, THEME_COLORS } from '../../config';
import { Text } from '../primitives/Text';

interface LogoProps {
  /** The side of the mark. */
  size?: number;
  /** Shows the app's name beside the mark. */
  hasWordmark?: boolean;
}

/** The app icon's mark: a route in the shape of a W, under the sun. */
export function Logo({ size = 40, hasWordmark = true }: LogoProps): ReactNode {
  const { t } = useTranslation();
  const { light, glow } = SCENE_PALETTES.sunset;

  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <Rect width={100} height={100} rx={26} fill={THEME_COLORS.light.primary} />
        <Path
          d="M21 40L35 72L50 48L65 72L79 40"
          fill="none"
          stroke={light}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={29} r={8} fill={glow} />
      </Svg>
      {hasWordmark && (
        <Text
          variant="display"
          allowFontScaling={false}
          style={{ fontSize: size * 0.66, lineHeight: size }}
        >
          {t('appName')}
        </Text>
      )}
    </View>
  );
}
