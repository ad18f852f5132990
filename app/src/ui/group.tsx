import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import type { Label } from './language';
import { radius, space, themed } from './theme';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  section: { gap: space(2) },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: space(4) },
  action: { marginVertical: -space(3.5), flexShrink: 1 },
  surface: { backgroundColor: colors.surface, borderRadius: radius.group, overflow: 'hidden' },
  // Every row draws the line above it, and this hides the first one.
  rows: { marginTop: -1 },
  padded: { padding: space(4), gap: space(4) },
  footnote: { paddingHorizontal: space(4) },
  divider: { position: 'absolute', top: 0, right: 0, left: space(4), height: 1, backgroundColor: colors.line },
}));

interface Props {
  title?: Label;
  action?: Action | false;
  footnote?: Label;
  /** For fields, charts and text. Rows bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** The one container: a white group on the grey ground, under a quiet heading. */
export function Group({ title, action, footnote, padded, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Txt kind="label" color="quiet" isHeading>
            {title}
          </Txt>
          <View style={styles.action}>{action && <Button kind="plain" {...action} />}</View>
        </View>
      )}
      <View style={styles.surface}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && (
        <Txt kind="detail" color="quiet" style={styles.footnote}>
          {footnote}
        </Txt>
      )}
    </View>
  );
}

/** The line above a row. */
export const Divider = () => <View style={useStyles().divider} />;
