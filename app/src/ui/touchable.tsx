import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export interface Press {
  onPress?: () => void;
  /** On the web this makes a real link, which can open in a new tab. */
  href?: string;
}

interface Props extends Omit<PressableProps, 'style' | 'onPress'>, Press {
  style?: StyleProp<ViewStyle>;
  /** Shows a press by fading, for what has a colour of its own. */
  fades?: boolean;
}

export function Touchable({ style, fades, onPress, href, ...props }: Props) {
  const { fill } = useColors();

  function press(event?: GestureResponderEvent) {
    const { ctrlKey, metaKey } = (event ?? {}) as { ctrlKey?: boolean; metaKey?: boolean };
    if (href && (ctrlKey || metaKey)) return;
    if (href) event?.preventDefault?.();
    onPress?.();
  }

  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...props}
      {...{ href }}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) &&
          (fades ? (pressed ? { opacity: 0.7 } : { filter: 'brightness(0.97)' }) : { backgroundColor: fill }),
      ]}
    />
  );
}
