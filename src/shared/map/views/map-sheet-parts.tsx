import { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHADOWS } from '../../config';
import { Touchable } from '../../ui';

export const DEFAULT_SNAP_INDEX = 1;
/** Extends the handle, which is 24 high, to a 44-point target. */
const HANDLE_HIT_SLOP = 10;

export function MapSheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet bg-background"
      style={[style, SHADOWS.floating]}
    />
  );
}

/** A press expands the sheet or restores its height, because a screen reader cannot drag it. */
export function MapSheetHandle(): ReactNode {
  const { t } = useTranslation('location');
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();

  function toggleHeight(): void {
    if (Math.round(animatedIndex.value) === DEFAULT_SNAP_INDEX) expand();
    else snapToIndex(DEFAULT_SNAP_INDEX);
  }

  return (
    <Touchable
      aria-label={t('map.resizeSheet')}
      hitSlop={HANDLE_HIT_SLOP}
      onPress={toggleHeight}
      className="h-6 items-center justify-center"
    >
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </Touchable>
  );
}
