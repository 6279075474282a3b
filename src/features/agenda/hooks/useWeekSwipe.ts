import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };
/** How far a finger moves, in points, before it counts as a swipe or a scroll. */
const SLACK = 12;
/** The part of the width that a swipe must cover, with what its speed adds in `COAST` seconds. */
const TURN_AT = 0.25;
const COAST = 0.15;
/** A week that a button opens slides in over this part of the width. */
const NUDGE = 0.12;

/** Slides a strip on which week `n` lies `n` widths from the present one. */
export function useWeekSwipe(week: number, width: number, onTurn: (week: number) => void) {
  const position = useSharedValue(week);
  const shown = useRef(week);
  // The weeks on either side are drawn only while this is true, so a button pays for one week.
  const [swiping, setSwiping] = useState(false);

  const glideTo = useCallback(
    (target: number) => {
      'worklet';
      position.set(
        withTiming(target, GLIDE, (arrived) => arrived && scheduleOnRN(setSwiping, false))
      );
    },
    [position]
  );

  useLayoutEffect(() => {
    const step = Math.sign(week - shown.current);
    shown.current = week;
    if (step === 0) return;
    if (!swiping) position.set(week - step * NUDGE);
    glideTo(week);
  }, [week, swiping, position, glideTo]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLACK, SLACK])
        .failOffsetY([-SLACK, SLACK])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => position.set(week - translationX / width))
        .onEnd(({ translationX, velocityX }, completed) => {
          const reach = (translationX + velocityX * COAST) / width;
          const target = completed && Math.abs(reach) > TURN_AT ? week - Math.sign(reach) : week;
          scheduleOnRN(onTurn, target);
          glideTo(target);
        }),
    [week, width, onTurn, position, glideTo]
  );

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return { gesture, slide, swiping };
}
