import { createContext, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toneIcons, type Status } from './badge';
import { Icon } from './icon';
import { radius, space, themed } from './theme';
import { Txt } from './txt';

export const ToastContext = createContext<Status | undefined>(undefined);

const useStyles = themed((colors) => ({
  layer: { position: 'absolute', left: space(4), right: space(4), alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    maxWidth: '100%',
    paddingVertical: space(3),
    paddingHorizontal: space(4),
    borderRadius: radius.group,
    backgroundColor: colors.text,
  },
}));

/** A sheet covers the page's toast, so it draws the same one again on top. */
export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = use(ToastContext);
  if (!toast) return null;
  return (
    <View role="status" style={[styles.layer, { bottom: bottom + space(24) }]}>
      <View style={styles.toast}>
        <Icon glyph={toneIcons[toast.tone]} color={`${toast.tone}Soft`} />
        <Txt kind="label" color="surface">
          {toast.label}
        </Txt>
      </View>
    </View>
  );
}
