import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export type SwipeDirection = 'left' | 'right' | 'down';

interface ZoomableViewProps {
  children: ReactNode;
  /** Called for a swipe while the content is not zoomed. The content follows the finger. */
  onSwipe?(direction: SwipeDirection): void;
}

function getSwipeDirection(translationX: number, translationY: number): SwipeDirection | undefined {
  'worklet';
  if (Math.abs(translationY) > Math.abs(translationX))
    return translationY > 2 * MIN_SWIPE_DISTANCE ? 'down' : undefined;
  if (Math.abs(translationX) <= MIN_SWIPE_DISTANCE) return undefined;
  return translationX < 0 ? 'left' : 'right';
}

/** Fills its parent, and zooms its children on a pinch or a double tap. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  type Transform = typeof transform.value;

  /** Keeps the content's edges from moving into view. */
  function clampOffset({ scale, x, y }: Transform): Transform {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Scales the content so that the focal point stays under the fingers. */
  function scaleAround(scale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const centredX = focalX - size.get().width / 2;
    const centredY = focalY - size.get().height / 2;
    return clampOffset({
      scale,
      x: centredX - (centredX - current.x) * ratio,
      y: centredY - (centredY - current.y) * ratio,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(scaleAround(scale, focalX, focalY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleAround(scale, x, y)));
    });
  const isSwipe = useSharedValue(false);
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) =>
      isSwipe.set(onSwipe !== undefined && numberOfPointers === 1 && transform.get().scale === 1),
    )
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const movedTransform = { scale, x: x + changeX, y: y + changeY };
      transform.set(isSwipe.get() && scale === 1 ? movedTransform : clampOffset(movedTransform));
    })
    .onEnd(({ translationX, translationY }) => {
      if (!onSwipe || !isSwipe.get() || transform.get().scale > 1) return;
      transform.set(withTiming({ scale: 1, x: 0, y: 0 }));
      const direction = getSwipeDirection(translationX, translationY);
      if (direction) scheduleOnRN(onSwipe, direction);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View
          testID="zoomable-content"
          pointerEvents="none"
          style={[StyleSheet.absoluteFill, contentStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
