import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SocialProvider } from '@/shared/api';
import { useThemeColors } from '@/shared/ui';

import { APPLE_LOGO_PATH, GOOGLE_LOGO_SEGMENTS } from '../config/logos';

const LOGO_SIZE = 22;

export function ProviderLogo({ provider }: { provider: SocialProvider }): ReactNode {
  const colors = useThemeColors();

  return provider === 'apple' ? (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24" aria-hidden>
      <Path d={APPLE_LOGO_PATH} fill={colors.foreground} />
    </Svg>
  ) : (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48" aria-hidden>
      {GOOGLE_LOGO_SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
