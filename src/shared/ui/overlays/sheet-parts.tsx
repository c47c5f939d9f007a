import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetStackEntry } from './sheet-stack';

/** Keeps VoiceOver's focus inside the sheet, and TalkBack's out of a sheet that is covered. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const { isCovered } = useSheetStackEntry();

  return (
    <View
      accessibilityViewIsModal
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Screen readers skip the backdrop: they have the Close button and the escape gesture. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" className="rounded-t-sheet bg-card" style={style} />;
}

export function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  );
}
