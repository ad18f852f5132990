import { useRef } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { afterPaint } from './after-paint';
import { themed } from './theme';

export interface Press {
  onPress?: () => void;
  /** On the web this makes a real link, which can open in a new tab. */
  href?: string;
  /** Gets ready for a press that is likely to follow. */
  onPressIn?: () => void;
}

interface Props extends Omit<PressableProps, 'style' | keyof Press>, Press {
  style?: StyleProp<ViewStyle>;
  /** Shows a press by fading, for what has a colour of its own. */
  fades?: boolean;
  /** It brings up another screen or list, so the press is painted first. Every link does. */
  leads?: boolean;
}

/** A phone shows even the briefest press for this long. Without it, a browser would not show a quick tap at all. */
const lingering = Platform.select({ web: { delayPressOut: 130 } });

const useStyles = themed((colors) => ({
  hovered: { backgroundColor: colors.fill },
  pressed: { backgroundColor: colors.line },
  dimmed: { filter: 'brightness(0.97)' },
  faded: { opacity: 0.7 },
}));

let hasLastPressLed = false;

export function Touchable({ style, fades, onPress, href, leads = href !== undefined, ...props }: Props) {
  const styles = useStyles();
  const isWaiting = useRef(false);

  function press(event?: GestureResponderEvent) {
    const {
      ctrlKey,
      metaKey,
      detail: clicks,
    } = (event ?? {}) as { ctrlKey?: boolean; metaKey?: boolean; detail?: number };
    if (href && (ctrlKey || metaKey)) return;
    if (href) event?.preventDefault?.();
    // The second half of a double tap would land on whatever the first one brought up.
    if (clicks === 2 && hasLastPressLed) return;
    hasLastPressLed = leads;
    if (!leads) return onPress?.();
    if (isWaiting.current) return;
    isWaiting.current = true;
    afterPaint(() => {
      isWaiting.current = false;
      onPress?.();
    });
  }

  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...props}
      {...{ href, ...lingering }}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        pressed ? (fades ? styles.faded : styles.pressed) : hovered && (fades ? styles.dimmed : styles.hovered),
      ]}
    />
  );
}
