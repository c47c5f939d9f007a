import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SHADOWS } from '@/shared/config';
import { HeroScene, Icon, Logo, Text } from '@/shared/ui';

/** In a lower scene, the captions would cover the van, and the wordmark lies on a white peak. */
const MIN_FULL_SCENE_HEIGHT = 380;
const CAPTION_DELAY_MS = 120;

const CAPTIONS = [
  { name: 'chat', icon: MessageCircle, position: { left: '5%', top: '44%' } },
  { name: 'map', icon: MapPin, position: { right: '5%', top: '55%' } },
  { name: 'expense', icon: Wallet, position: { right: '14%', top: '81%' } },
] as const;

function Captions(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {CAPTIONS.map(({ name, icon, position }, index) => (
        <View key={name} className="absolute" style={position}>
          <Animated.View entering={FadeInDown.delay(index * CAPTION_DELAY_MS)}>
            <View
              className="flex-row items-center gap-1.5 rounded-full bg-card py-2 pl-2.5 pr-3"
              style={SHADOWS.floating}
            >
              <Icon icon={icon} size={16} color="primary" />
              <Text variant="label" weight="semibold" allowFontScaling={false}>
                {t(`signIn.captions.${name}`)}
              </Text>
            </View>
          </Animated.View>
        </View>
      ))}
    </View>
  );
}

/** Takes the height that the sign-in methods leave free. */
export function SignInHero(): ReactNode {
  const insets = useSafeAreaInsets();
  // It is undefined until the first layout.
  const [isCropped, setIsCropped] = useState<boolean>();

  return (
    <HeroScene
      className="min-h-[220px] grow px-4"
      style={{ paddingTop: insets.top + SCREEN_MARGIN }}
      onLayout={(event) => setIsCropped(event.nativeEvent.layout.height < MIN_FULL_SCENE_HEIGHT)}
    >
      <View className={`self-start rounded-card ${isCropped ? 'bg-card p-1.5 pr-3' : ''}`}>
        <Logo size={isCropped ? 28 : 36} />
      </View>
      {isCropped === false && <Captions />}
    </HeroScene>
  );
}
