import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SocialProvider } from '../../api';
import { APPLE_LOGO_PATH, GOOGLE_LOGO_SEGMENTS } from '../../config';

const LOGO_SIZE = 20;

/** For a white background. The Apple logo has SVG's default fill, which is black. */
export function ProviderLogo({ provider }: { provider: SocialProvider }): ReactNode {
  return provider === 'apple' ? (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24" aria-hidden>
      <Path d={APPLE_LOGO_PATH} />
    </Svg>
  ) : (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48" aria-hidden>
      {GOOGLE_LOGO_SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
