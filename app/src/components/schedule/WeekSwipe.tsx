import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../theme';

const SWIPE_DISTANCE = 60;

/** Turns to the next or the previous week on a sideways swipe, and leaves scrolling alone. */
export function WeekSwipe({
  onTurn,
  children,
}: {
  onTurn: (weeks: number) => void;
  children: ReactElement;
}): ReactElement {
  const swipe = Gesture.Pan()
    .withTestId('week-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= SWIPE_DISTANCE) onTurn(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={layout.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}
