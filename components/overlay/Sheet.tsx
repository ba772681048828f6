import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  ReduceMotion,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { DoubleTapGuard } from '../DoubleTapGuard';

const DISMISS_DISTANCE = 70;
/** Longer than a slow double tap, because a sheet can confirm something that cannot be undone. */
const INPUT_DELAY_MS = 500;

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.screenMargin);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // Only the handle is draggable, so the gesture cannot conflict with a wheel in the content.
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View
      entering={FadeIn.duration(150).reduceMotion(ReduceMotion.Never)}
      exiting={FadeOut.duration(150)}
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <DoubleTapGuard durationMs={INPUT_DELAY_MS} style={styles.fill}>
        <Pressable accessible={false} onPress={onClose} style={styles.fill} />
        <Animated.View entering={SlideInDown.duration(260)} style={styles.heightLimit}>
          <Animated.View style={[styles.sheet, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </DoubleTapGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
  fill: { flex: 1 },
  heightLimit: { maxHeight: '90%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handleArea: { height: 38, alignItems: 'center', paddingTop: 10 },
  handle: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.fillStrong },
  content: { gap: spacing.large, paddingHorizontal: spacing.screenMargin },
});
