import { Icon, type Glyph } from '../ui/icon';
import type { Label } from '../ui/language';
import { radius, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Txt } from '../ui/txt';
import type { Link } from './routes';
import { useGo } from './use-go';

const useStyles = themed((colors) => ({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(14),
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radius.group,
    backgroundColor: colors.accentSoft,
  },
  lead: { flexBasis: 320, minHeight: space(20), backgroundColor: colors.accent },
}));

/** A job that starts on Home. `leads` is for the roles whose main job it is. */
export function HomeAction({ label, icon, to, leads }: { label: Label; icon: Glyph; to: Link; leads?: boolean }) {
  const styles = useStyles();
  const ink = leads ? 'onAccent' : 'accent';
  return (
    <Touchable fades {...useGo().to(to)} style={[styles.action, leads && styles.lead]}>
      <Icon glyph={icon} color={ink} size={leads ? 32 : 22} />
      <Txt kind={leads ? 'title' : 'label'} color={ink}>
        {label}
      </Txt>
    </Touchable>
  );
}
