import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatVideoTime } from '@/entities/media';

import type { TrimEdge } from '../model/trim-range';

/** How far a handle's touch target extends outside the selected range. */
export const HANDLE_OUTSET = 30;
const TARGET_WIDTH = 44;
const ACCESSIBILITY_STEP_MS = 1000;

interface TrimHandleProps {
  edge: TrimEdge;
  timeMs: number;
  durationMs: number;
  trackWidth: number;
  onChange(timeMs: number): void;
}

export function TrimHandle({
  edge,
  timeMs,
  durationMs,
  trackWidth,
  onChange,
}: TrimHandleProps): ReactNode {
  const { t } = useTranslation('media');
  const dragStartMs = useSharedValue(0);
  const isStart = edge === 'startMs';
  const edgeX = HANDLE_OUTSET + (timeMs / durationMs) * trackWidth;

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => dragStartMs.set(timeMs))
    .onUpdate(({ translationX }) => {
      scheduleOnRN(onChange, dragStartMs.get() + (translationX / trackWidth) * durationMs);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(timeMs + direction * ACCESSIBILITY_STEP_MS);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        // iOS does not derive its adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t(isStart ? 'review.trimStart' : 'review.trimEnd')}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={timeMs}
        aria-valuetext={formatVideoTime(timeMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        className="absolute bottom-0 top-0 items-center"
        style={{
          width: TARGET_WIDTH,
          left: isStart ? edgeX - HANDLE_OUTSET : edgeX + HANDLE_OUTSET - TARGET_WIDTH,
        }}
      >
        <View
          className={`w-4 flex-1 items-center justify-center bg-primary ${isStart ? 'rounded-l-lg' : 'rounded-r-lg'}`}
        >
          <View className="h-5 w-[3px] rounded-full bg-on-primary" />
        </View>
      </View>
    </GestureDetector>
  );
}
