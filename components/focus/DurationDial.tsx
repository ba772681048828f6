import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import {
  FOCUS_STEP_MIN,
  MAX_FOCUS_MIN,
  MIN_FOCUS_MIN,
  roundFocusDuration,
} from '@/domain/focusSession';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRegion } from '@/hooks/useRegion';
import { useSelectionHaptic } from '@/hooks/useSelectionHaptic';
import { getDialDuration, getDialPoint, getDraggedDuration, type DialPoint } from '@/utils/dial';
import { formatTime } from '@/utils/formatTime';

import { Adjustable } from '../Adjustable';
import { AppText } from '../AppText';
import { Digits } from '../Digits';
import { IconButton } from '../IconButton';
import { ProgressRing } from '../ProgressRing';

const DIAL_SIZE = 232;
const STROKE_WIDTH = 14;
/** The touch area extends past the ring, so that the whole thumb can be dragged. */
const TOUCH_RADIUS = DIAL_SIZE / 2 + spacing.medium;
/** Near the center a small movement is a large angle, so a drag there is ignored. */
const MIN_TOUCH_DISTANCE = 60;

interface DurationDialProps {
  durationMin: number;
  onChange: Dispatch<SetStateAction<number>>;
}

export function DurationDial({ durationMin, onChange }: DurationDialProps): ReactElement {
  const thumb = getDialPoint(durationMin, (DIAL_SIZE - STROKE_WIDTH) / 2);
  useSelectionHaptic(durationMin);

  function stepDuration(direction: number): void {
    onChange((previousMin) => roundFocusDuration(previousMin + direction * FOCUS_STEP_MIN));
  }

  function handleTouch(touch: DialPoint, getDuration: typeof getDraggedDuration): void {
    const point = { x: touch.x - TOUCH_RADIUS, y: touch.y - TOUCH_RADIUS };
    if (Math.hypot(point.x, point.y) < MIN_TOUCH_DISTANCE) return;
    onChange((previousMin) => getDuration(point, previousMin));
  }

  // With no minimum distance the gesture activates before the surrounding scroll view can.
  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin((touch) => handleTouch(touch, getDialDuration))
    .onUpdate((touch) => handleTouch(touch, getDraggedDuration));

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        accessibilityLabel={`${FOCUS_STEP_MIN} minutes less`}
        isDisabled={durationMin === MIN_FOCUS_MIN}
        onPress={() => stepDuration(-1)}
      />
      <Adjustable
        accessibilityLabel="Duration"
        valueText={`${durationMin} minutes`}
        onStep={stepDuration}
        style={styles.dial}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.touchArea}>
            <ProgressRing
              size={DIAL_SIZE}
              strokeWidth={STROKE_WIDTH}
              progress={durationMin / MAX_FOCUS_MIN}
            >
              <View
                style={[
                  styles.thumb,
                  { transform: [{ translateX: thumb.x }, { translateY: thumb.y }] },
                ]}
              />
            </ProgressRing>
          </View>
        </GestureDetector>
        {/* Above the gesture, so that a drag from the center scrolls the screen. */}
        <View collapsable={false} style={styles.center}>
          <Digits text={String(durationMin)} size={92} />
          <EndTime durationMin={durationMin} />
        </View>
      </Adjustable>
      <IconButton
        icon="plus"
        accessibilityLabel={`${FOCUS_STEP_MIN} minutes more`}
        isDisabled={durationMin === MAX_FOCUS_MIN}
        onPress={() => stepDuration(1)}
      />
    </View>
  );
}

function EndTime({ durationMin }: { durationMin: number }): ReactElement {
  const region = useRegion();
  const endTime = addMinutes(useCurrentTime(millisecondsInMinute), durationMin);
  return (
    <View style={styles.endTime}>
      <AppText variant="caption" color={colors.labelSecondary} align="center" isCompact>
        minutes · until {formatTime(endTime, region)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.medium },
  dial: { alignItems: 'center', justifyContent: 'center' },
  center: {
    position: 'absolute',
    width: 140,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endTime: { width: DIAL_SIZE, pointerEvents: 'none' },
  touchArea: { padding: spacing.medium },
  thumb: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.label,
  },
});
