import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
const DISMISS_DISTANCE = 120;

type Props = { children: ReactNode; onDismiss: () => void };

/** Fills the window. Pinch or double-tap zooms; a drag pans, or dismisses when not zoomed. */
export function ZoomableView({ children, onDismiss }: Props) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateWithinBounds(targetScale: number, targetX: number, targetY: number) {
    'worklet';
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetX, -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(targetY, -maxOffsetY, maxOffsetY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      scale.set(scale.get() * factor);
      // Keeps the point between the fingers fixed.
      offsetX.set(offsetX.get() * factor + (focalX - width / 2) * (1 - factor));
      offsetY.set(offsetY.get() * factor + (focalY - height / 2) * (1 - factor));
    })
    .onEnd(() => animateWithinBounds(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateWithinBounds(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const factor = 1 - targetScale;
      animateWithinBounds(targetScale, (x - width / 2) * factor, (y - height / 2) * factor);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
