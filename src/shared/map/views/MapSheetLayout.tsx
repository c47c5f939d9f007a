import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../config';
import { MapInsetsContext } from './insets-context';
import { DEFAULT_SNAP_INDEX, MapSheetBackground, MapSheetHandle } from './map-sheet-parts';

const HEADER_HEIGHT = 60;
/** With the camera's own margin, these keep a fitted pin clear of the header and the controls. */
const MAP_TOP_INSET = 40;
const CONTROLS_HEIGHT = 88;
const COLLAPSED_SHEET_HEIGHT = 84;

interface MapSheetLayoutProps {
  /** A MapView. */
  map: ReactNode;
  /** A floating Header, and any other absolutely positioned element. */
  header: ReactNode;
  /** Buttons in a row that stays above the sheet. */
  controls?: ReactNode;
  /** A BottomBar below the sheet. */
  footer?: ReactNode;
  /** The sheet's initial share of the window's height. */
  sheetFraction?: number;
  /** The content of the sheet. It is padded, spaced and scrollable. */
  children: ReactNode;
}

/** The root of a page that has a full-screen map under a draggable sheet. */
export function MapSheetLayout({
  map,
  header,
  controls,
  footer,
  sheetFraction = 0.4,
  children,
}: MapSheetLayoutProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const snapIndex = useSharedValue(DEFAULT_SNAP_INDEX);

  const bottomPadding = footer ? 0 : safeArea.bottom;
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT + bottomPadding;
  const defaultHeight = Math.round(windowHeight * sheetFraction);
  const snapPoints = useMemo(
    () => [collapsedHeight, defaultHeight, '100%'],
    [collapsedHeight, defaultHeight],
  );
  const top = safeArea.top + MAP_TOP_INSET;
  const sheetHeight = isCollapsed ? collapsedHeight : defaultHeight;
  const bottom = sheetHeight + (controls ? CONTROLS_HEIGHT : 0);
  const mapInsets = useMemo(() => ({ top, bottom, sheetHeight }), [top, bottom, sheetHeight]);

  const controlsStyle = useAnimatedStyle(() => {
    const progress = Math.max(0, Math.min(DEFAULT_SNAP_INDEX, snapIndex.value));
    const offsetY = collapsedHeight + (defaultHeight - collapsedHeight) * progress;
    return { transform: [{ translateY: -offsetY }] };
  });

  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1 overflow-hidden">
        <MapInsetsContext value={mapInsets}>{map}</MapInsetsContext>
        <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, controlsStyle]}>
          <View
            pointerEvents="box-none"
            className="absolute bottom-8 left-4 right-4 flex-row items-end justify-between"
          >
            {controls}
          </View>
        </Animated.View>
        <BottomSheet
          index={DEFAULT_SNAP_INDEX}
          snapPoints={snapPoints}
          animatedIndex={snapIndex}
          animateOnMount={false}
          enableDynamicSizing={false}
          topInset={safeArea.top + HEADER_HEIGHT}
          onChange={(index) => setIsCollapsed(index === 0)}
          // The default makes the whole sheet one accessibility element, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={MapSheetBackground}
          handleComponent={MapSheetHandle}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: bottomPadding + SCREEN_MARGIN }}
          >
            <View className="gap-3 px-4">{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer}
    </View>
  );
}
