import { cloneElement, useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon, type Glyph } from './icon';
import type { Label } from './language';
import { space, useColors } from './theme';
import type { Press } from './touchable';
import { Txt } from './txt';

/** About half of a phone's width. Speed does not count, so a flick decides nothing. */
const DELIBERATE = 170;
const SLOP = 16;

interface Swipe {
  label: Label;
  icon: Glyph;
  tone: 'good' | 'bad';
  onSwipe(): void;
}

interface Props {
  toRight: Swipe;
  toLeft: Swipe;
  children: ReactElement<Press>;
}

/** A row that acts when it is dragged far enough and let go. Its colour fills in once letting go would act. */
export default function SwipeRow({ toRight, toLeft, children }: Props) {
  const colors = useColors();
  const [shift] = useState(() => new Animated.Value(0));
  const [direction, setDirection] = useState(0);
  const [isArmed, setArmed] = useState(false);
  const isDragged = useRef(false);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      isDragged.current = true;
      shift.setValue(translationX);
      setDirection(Math.sign(translationX));
      setArmed(Math.abs(translationX) >= DELIBERATE);
    })
    .onEnd(({ translationX }, wasLetGo) => {
      if (wasLetGo && Math.abs(translationX) >= DELIBERATE) (translationX > 0 ? toRight : toLeft).onSwipe();
      Animated.timing(shift, { toValue: 0, duration: 180, useNativeDriver: false }).start(() => {
        isDragged.current = false;
        setDirection(0);
      });
    });

  const { label, icon, tone } = direction > 0 ? toRight : toLeft;
  const ink = isArmed ? 'surface' : tone;
  // A mouse ends a drag with a click, and would drag a link's address instead of its row.
  const row = cloneElement(children, {
    href: undefined,
    onPress: () => isDragged.current || children.props.onPress?.(),
  });
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      {direction !== 0 && (
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              justifyContent: 'center',
              alignItems: direction > 0 ? 'flex-start' : 'flex-end',
              paddingHorizontal: space(4),
              backgroundColor: colors[isArmed ? tone : (`${tone}Soft` as const)],
            },
          ]}
        >
          <Icon glyph={icon} color={ink} />
          <Txt kind="label" color={ink} style={{ maxWidth: DELIBERATE - space(6) }}>
            {label}
          </Txt>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ backgroundColor: colors.surface, transform: [{ translateX: shift }] }}>
          {row}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
