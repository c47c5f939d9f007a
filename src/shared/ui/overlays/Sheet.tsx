import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../config';
import { IconButton } from '../controls/IconButton';
import { TopBarLayoutContext } from '../layout/top-bar-layout';
import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/font-scale';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheet-parts';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 250 };

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose(): void;
  /** The heading, and the name of the `dialog` for screen readers. */
  title: string;
  /**
   * By default the sheet fits its padded content, and scrolls if that is long. A tall sheet fills
   * the screen and neither pads nor scrolls: put a SheetList in it.
   */
  isTall?: boolean;
  /** False leaves vertical drags to the content, such as a picker wheel. The default is true. */
  isContentDraggable?: boolean;
  /**
   * Rendered through a portal, one commit after the parent and without the page's own contexts.
   * Keep an input's state in a component inside the sheet, or its caret jumps while typing.
   */
  children: ReactNode;
}

/** Calls `onClose` on Android's back button, and when another screen covers the sheet's screen. */
function useCloseOnNavigation(onClose: () => void): void {
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function OpenSheet({
  onClose,
  title,
  isTall = false,
  isContentDraggable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Below a top bar `insets.top` is 0, but a sheet is positioned in the whole window.
  const windowTopInset = insets.top + use(TopBarLayoutContext).y;
  const modalRef = useRef<BottomSheetModal>(null);

  useCloseOnNavigation(onClose);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  // After an unmount the portal keeps the content until it has animated out. Touches during that
  // time and the dismissal that ends it are ignored.
  function isUnmounted(): boolean {
    return modalRef.current === null;
  }

  function handleDismiss(): void {
    if (!isUnmounted()) onClose();
  }

  const dialog = (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      onStartShouldSetResponderCapture={isUnmounted}
      className={isTall ? 'flex-1' : undefined}
    >
      <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
        <FontScaleLimit>
          <Text role="heading" variant="section" numberOfLines={4} className="flex-1 py-2">
            {title}
          </Text>
        </FontScaleLimit>
        <IconButton
          icon={X}
          label={t('actions.close')}
          color="foreground-muted"
          onPress={onClose}
        />
      </View>
      <View className={isTall ? 'flex-1' : 'gap-4 px-4'}>{children}</View>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={windowTopInset + SCREEN_MARGIN}
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The default makes the whole sheet one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        dialog
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          {dialog}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** A modal bottom sheet. Its content is mounted only while it is open. */
export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
