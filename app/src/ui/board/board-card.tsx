import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../icon';
import { radius, size, space, themed } from '../theme';
import { Touchable } from '../touchable';
import type { Drag } from './use-drag';

const LONG_PRESS_MS = 300;
/** Hovering tells too, but the gesture learns of it a frame later, and a quick hand has pressed by then. */
const usesMouse = Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;

export const useCardStyles = themed((colors) => ({
  card: { padding: space(3), borderRadius: radius.group, backgroundColor: colors.surface },
  left: { opacity: 0.35 },
  grip: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space(1),
  },
}));

interface Props<Card> {
  card: Card;
  drag: Drag<Card>;
  isMovable: boolean;
  onOpen(): void;
  children: ReactNode;
}

/** A mouse drags it from anywhere. A finger must hold it or take its grip, since a plain swipe scrolls. */
export function BoardCard<Card>({ card, drag, isMovable, onOpen, children }: Props<Card>) {
  const styles = useCardStyles();
  const [hasMouse, setHasMouse] = useState(usesMouse);
  // In a browser, letting go after a drag also counts as a press.
  const wasDragged = useRef(false);

  const pan = () =>
    Gesture.Pan()
      .enabled(isMovable)
      .runOnJS(true)
      .onBegin(() => {
        wasDragged.current = false;
        drag.measure();
      })
      .onStart((point) => {
        wasDragged.current = true;
        drag.lift(card, point);
      })
      .onUpdate((point) => drag.move(point))
      .onEnd((_point, isDropped) => drag.release(isDropped));

  function press() {
    if (!wasDragged.current) onOpen();
    wasDragged.current = false;
  }

  return (
    <View style={drag.carried === card && styles.left}>
      <GestureDetector gesture={pan().activateAfterLongPress(hasMouse ? 0 : LONG_PRESS_MS)} touchAction="manipulation">
        <View collapsable={false}>
          <Touchable fades style={styles.card} onPress={press} onHoverIn={() => setHasMouse(true)}>
            {children}
          </Touchable>
        </View>
      </GestureDetector>
      {isMovable && (
        <GestureDetector gesture={pan().minDistance(1)}>
          <View collapsable={false} style={styles.grip}>
            <Icon glyph={GripVertical} color="outline" />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
