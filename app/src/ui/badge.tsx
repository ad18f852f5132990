import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { Label } from './language';
import { radius, space, themed, useColors, type Tone } from './theme';
import { Txt } from './txt';

export interface Status {
  label: Label;
  tone: Tone;
  icon?: Glyph;
}

export const toneIcons: Record<Tone, Glyph> = {
  accent: Clock,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
  quiet: CircleMinus,
};

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: space(2),
    minHeight: space(6),
    borderRadius: radius.group,
  },
  count: {
    minWidth: space(5),
    minHeight: space(5),
    paddingHorizontal: space(1),
    borderRadius: radius.round,
    backgroundColor: colors.bad,
    justifyContent: 'center',
  },
}));

export function Badge({ label, tone, icon = toneIcons[tone] }: Status) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
        <Icon glyph={icon} color={tone} size={14} />
        <Txt kind="badge" color={tone}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

export function CountBadge({ count }: { count?: number }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Txt isConfined kind="badge" color="surface" align="center" lines={1}>
        {count > 99 ? '99+' : String(count)}
      </Txt>
    </View>
  );
}
