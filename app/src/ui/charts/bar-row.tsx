import { View } from 'react-native';
import { Badge, type Status } from '../badge';
import { Divider } from '../group';
import type { Label } from '../language';
import { Inline } from '../layout';
import { radius, size, space, themed, useColors, type Tone } from '../theme';
import { Touchable, type Press } from '../touchable';
import { Txt } from '../txt';

const useStyles = themed((colors) => ({
  row: { minHeight: size.target, gap: space(1), paddingHorizontal: space(4), paddingVertical: space(3) },
  apart: { justifyContent: 'space-between', rowGap: 0 },
  track: { height: space(2), borderRadius: radius.round, backgroundColor: colors.quietSoft, overflow: 'hidden' },
  bar: { height: '100%', minWidth: space(2), borderRadius: radius.round },
}));

interface Props extends Press {
  label: Label;
  figure?: Label;
  /** From 0 to 1. Without it there is no bar. */
  share?: number;
  tone?: Tone;
  detail?: Label;
  status?: Status | false;
}

/** A row of a group, with a bar under its figure. */
export function BarRow({ label, figure, share, tone = 'accent', detail, status, ...press }: Props) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const Box = press.onPress ? Touchable : View;
  return (
    <Box {...press} style={styles.row}>
      <Divider />
      <Inline wrap style={styles.apart}>
        <Txt>{label}</Txt>
        <Txt kind="strong" align="right">
          {figure ?? ''}
        </Txt>
      </Inline>
      {share !== undefined && (
        <View style={styles.track}>
          {share > 0 && <View style={[styles.bar, { backgroundColor, width: `${Math.min(share, 1) * 100}%` }]} />}
        </View>
      )}
      {(detail !== undefined || status) && (
        <Inline wrap style={styles.apart}>
          <Txt kind="detail" color="quiet">
            {detail ?? ''}
          </Txt>
          {status && <Badge {...status} />}
        </Inline>
      )}
    </Box>
  );
}
