import { View } from 'react-native';
import { Divider } from './group';
import { useT, type Label } from './language';
import { Stack } from './layout';
import { radius, size, space, themed } from './theme';
import { Touchable } from './touchable';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: size.target,
    paddingHorizontal: space(4),
    paddingVertical: space(2.5),
  },
  track: { width: space(12), padding: space(0.5), borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: space(6), height: space(6), borderRadius: radius.round, backgroundColor: colors.surface },
}));

/** A setting that takes effect at once. The whole row is its target. */
export function SwitchRow({ label, isOn, onChange }: { label: Label; isOn: boolean; onChange(isOn: boolean): void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={useT()(label)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Divider />
      <Stack grow>
        <Txt>{label}</Txt>
      </Stack>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
