import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useT, type Label } from './language';
import { Inline } from './layout';
import { radius, space, themed, useLayout, type Tone } from './theme';
import { Touchable, type Press } from './touchable';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space(3) },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space(1),
    padding: space(4),
    // Room for billions on half a phone.
    paddingRight: space(1.5),
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
}));

/** A figure of this many characters no longer fits half a phone. */
const LONG_FIGURE = 16;

export const Tiles = ({ children }: { children: ReactNode }) => <View style={useStyles().tiles}>{children}</View>;

interface Props extends Press {
  label: Label;
  /** A dash while it loads. */
  figure: Label | undefined;
  detail?: Label;
  icon?: Glyph;
  tone?: Tone;
}

/** One figure, which opens the records behind it. */
export function Tile({ label, figure = '–', detail, icon, tone, ...press }: Props) {
  const styles = useStyles();
  const { hasSidebar, fontScale } = useLayout();
  // Larger text gets fewer tiles to a row, down to one.
  const widening = Math.min(fontScale, 1.2);
  const { length } = useT()(figure);
  const Box = press.onPress ? Touchable : View;
  return (
    <Box
      {...press}
      style={[
        styles.tile,
        {
          flexBasis: hasSidebar ? '22%' : '40%',
          minWidth: (length >= LONG_FIGURE ? 240 : hasSidebar ? 200 : 150) * widening,
        },
      ]}
    >
      <Inline>
        {icon && <Icon glyph={icon} color={tone ?? 'accent'} size={18} />}
        <Txt kind="label" color="quiet">
          {label}
        </Txt>
      </Inline>
      <Txt kind={hasSidebar ? 'title' : 'figure'} color={tone} style={{ lineHeight: space(7) }}>
        {figure}
      </Txt>
      {detail !== undefined && (
        <Txt kind="detail" color="quiet">
          {detail}
        </Txt>
      )}
    </Box>
  );
}
