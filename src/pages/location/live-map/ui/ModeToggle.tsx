import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setTrackingMode, useTrackingMode } from '@/features/share-location';
import type { Event } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import { showErrorToast } from '@/shared/lib/run-request';
import { Icon, Text, Touchable } from '@/shared/ui';

const MODES = [
  { mode: 'walk', icon: Footprints },
  { mode: 'drive', icon: Car },
] as const;

/** Floats between the header's buttons. */
export function ModeToggle({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('location');
  const { top } = useSafeAreaInsets();
  const selectedMode = useTrackingMode(event);

  return (
    <View
      pointerEvents="box-none"
      className="absolute left-16 right-16 z-10 mt-2 items-center"
      style={{ top }}
    >
      <View
        role="radiogroup"
        aria-label={t('mode.label')}
        className="flex-row rounded-full bg-raised px-1"
        style={SHADOWS.control}
      >
        {MODES.map(({ mode, icon }) => {
          const isSelected = mode === selectedMode;
          const color = isSelected ? 'on-inverse' : 'foreground';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setTrackingMode(event, mode).catch(showErrorToast)}
              className="h-11 py-1"
            >
              <View
                className={`flex-1 flex-row items-center gap-1.5 rounded-full px-4 ${isSelected ? 'bg-inverse' : 'bg-raised'}`}
              >
                <Icon icon={icon} size={16} color={color} />
                <Text variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
                  {t(`mode.${mode}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
