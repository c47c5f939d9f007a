import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/shared/config';
import { HeroScene, Logo } from '@/shared/ui';

/** Takes the height that the form leaves free. */
export function SignInHero(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <HeroScene
      className="min-h-[220px] grow px-4"
      style={{ paddingTop: insets.top + SCREEN_MARGIN }}
    >
      <Logo size={36} />
    </HeroScene>
  );
}
