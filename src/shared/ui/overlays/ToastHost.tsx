import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SHADOWS } from '../../config';
import { InlineAction } from '../controls/InlineAction';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/font-scale';
import { hideToast, useToastStore } from './toast-store';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a BottomBar. */
const BOTTOM_OFFSET = 88;
const TONE_ICONS = { success: CircleCheck, error: CircleAlert };

/** Renders the latest `showToast` call. The root mounts it once, above the sheets. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents={action ? 'auto' : 'none'}
      style={{
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: insets.bottom + BOTTOM_OFFSET,
      }}
    >
      <FontScaleLimit>
        <Animated.View entering={FadeInDown.duration(180)}>
          <View
            role="status"
            className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-inverse px-4 py-3.5"
            style={SHADOWS.floating}
          >
            {tone && <Icon icon={TONE_ICONS[tone]} color="on-inverse" />}
            <Text weight="medium" color="on-inverse" className="flex-1">
              {message}
            </Text>
            {action && (
              <InlineAction
                label={action.label}
                color="on-inverse-primary"
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
          </View>
        </Animated.View>
      </FontScaleLimit>
    </KeyboardStickyView>
  );
}
