import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type Status } from './badge';
import { Divider } from './group';
import { IconTile, type Glyph } from './icon';
import { useT, type Label } from './language';
import { size, space, themed, useLayout, type Tone } from './theme';
import { Touchable, type Press } from './touchable';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: size.target,
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  lead: { flex: 1, minWidth: 0 },
  end: { alignItems: 'flex-end', gap: space(1), maxWidth: '50%' },
  below: { alignItems: 'flex-start', gap: space(1), marginTop: space(1) },
  factLabel: { flexGrow: 1 },
  factValue: { maxWidth: '62%', flexShrink: 0 },
  // Two borders of one view. An icon is four views, which adds up in a list.
  chevron: {
    width: space(2),
    height: space(2),
    marginLeft: -space(1),
    marginRight: space(0.5),
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderRadius: 1,
    borderColor: colors.outline,
    transform: [{ rotate: '45deg' }],
  },
}));

function Frame({ children, hasChevron = true, ...press }: Press & { children: ReactNode; hasChevron?: boolean }) {
  const styles = useStyles();
  const Box = press.onPress ? Touchable : View;
  return (
    <Box {...press} style={styles.row}>
      <Divider />
      {children}
      {press.onPress && hasChevron && <View style={styles.chevron} />}
    </Box>
  );
}

/** In large text an amount needs the row's whole width. */
const useIsStacked = () => useLayout().fontScale >= 1.3;

export interface RowProps extends Press {
  title: Label;
  detail?: Label | null;
  figure?: Label;
  status?: Status | false;
  icon?: Glyph;
  iconTone?: Tone;
  /** Stands where the chevron would. */
  end?: ReactNode;
  /** For a detail that must be read to its end. */
  isUnclipped?: boolean;
}

/** A title, one line of detail, a figure and a status. */
export function Row({ title, detail, figure, status, icon, iconTone, end, isUnclipped, ...press }: RowProps) {
  const t = useT();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const standing = (figure !== undefined || status) && (
    <View style={isStacked ? styles.below : styles.end}>
      {figure !== undefined && (
        <Txt kind="strong" align={isStacked ? undefined : 'right'}>
          {figure}
        </Txt>
      )}
      {status && <Badge {...status} />}
    </View>
  );
  return (
    <Frame {...press} hasChevron={end === undefined}>
      {icon && <IconTile glyph={icon} tone={iconTone} size={32} />}
      <View style={styles.lead}>
        <Txt lines={3}>{title}</Txt>
        {!!detail && t(detail) !== '' && (
          <Txt kind="detail" color="quiet" lines={isUnclipped ? undefined : 3}>
            {detail}
          </Txt>
        )}
        {isStacked && standing}
      </View>
      {!isStacked && standing}
      {end}
    </Frame>
  );
}

interface FactProps extends Press {
  label: Label;
  value: Label | null | undefined;
  isStrong?: boolean;
  tone?: Tone;
}

/** A label and its value. Without a value, as when a field rule hides it, there is no row. */
export function Fact({ label, value, isStrong, tone, ...press }: FactProps) {
  const styles = useStyles();
  const isStacked = useIsStacked();
  if (!value) return null;
  const kind = isStrong ? 'strong' : 'body';
  const texts = (
    <>
      <Txt kind={kind} color={isStrong ? 'text' : 'quiet'} style={styles.factLabel}>
        {label}
      </Txt>
      <Txt kind={kind} color={tone} align={isStacked ? undefined : 'right'} style={!isStacked && styles.factValue}>
        {value}
      </Txt>
    </>
  );
  return <Frame {...press}>{isStacked ? <View style={styles.lead}>{texts}</View> : texts}</Frame>;
}
