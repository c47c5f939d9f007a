import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SHADOWS } from '@/shared/config';

import type { Playback } from '../model/use-playback';

const THUMB_SIZE = 22;
const ACCESSIBILITY_STEP_COUNT = 20;
/** A skipped period of this length, such as a night, shows as a break in the bar. */
const MIN_BREAK_DURATION_S = 4 * 60 * 60;
const MAX_BREAK_COUNT = 30;

interface ScrubberProps {
  playback: Playback;
  frameTimesS: number[];
  /** The current date and time, for screen readers. */
  valueText: string;
}

function listBreakFrames(frameTimesS: number[]): number[] {
  const frames = frameTimesS.flatMap((timeS, frame) =>
    timeS - (frameTimesS[frame - 1] ?? timeS) >= MIN_BREAK_DURATION_S ? frame : [],
  );
  return frames.length <= MAX_BREAK_COUNT ? frames : [];
}

export function Scrubber({ playback, frameTimesS, valueText }: ScrubberProps): ReactNode {
  const { t } = useTranslation('history');
  const { frame, lastFrame, seekToFrame } = playback;
  const [travelWidth, setTravelWidth] = useState(1);
  const breakFrames = useMemo(() => listBreakFrames(frameTimesS), [frameTimesS]);
  const getOffsetX = (targetFrame: number): number =>
    THUMB_SIZE / 2 + (targetFrame / lastFrame) * travelWidth;

  function seekToTouch({ x }: { x: number }): void {
    seekToFrame(((x - THUMB_SIZE / 2) / travelWidth) * lastFrame);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToFrame(frame + (direction * lastFrame) / ACCESSIBILITY_STEP_COUNT);
  }

  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        // iOS does not derive its adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('replay.timeline')}
        aria-valuemin={0}
        aria-valuemax={lastFrame}
        aria-valuenow={Math.round(frame)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-11 justify-center"
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-border-strong">
          <View className="h-full bg-primary" style={{ width: getOffsetX(frame) }} />
          {breakFrames.map((breakFrame) => (
            <View
              key={breakFrame}
              className="absolute h-full w-1 bg-background"
              style={{ left: getOffsetX(breakFrame) }}
            />
          ))}
        </View>
        <View
          className="absolute rounded-full border-[3px] border-on-media bg-primary"
          style={[
            SHADOWS.control,
            { width: THUMB_SIZE, height: THUMB_SIZE, left: getOffsetX(frame) - THUMB_SIZE / 2 },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
