import { msg } from '@erp/domain/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Divider, Group } from './group';
import { IconTile, type Glyph } from './icon';
import { useT, type Label } from './language';
import { radius, space, themed, type Tone } from './theme';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space(4),
    paddingVertical: space(12),
    paddingHorizontal: space(4),
    maxWidth: 420,
  },
  row: { padding: space(4), gap: space(2) },
  bone: { height: space(3), borderRadius: radius.small, backgroundColor: colors.fill },
}));

export interface EmptyProps {
  icon: Glyph;
  title: Label;
  detail?: Label;
  tone?: Tone;
  action?: Action | false;
  children?: ReactNode;
}

/** Says why there is nothing here, and what to do next. */
export function Empty({ icon, title, detail, tone, action, children }: EmptyProps) {
  return (
    <View style={useStyles().empty}>
      <IconTile glyph={icon} tone={tone} size={64} />
      <Txt kind="strong" align="center">
        {title}
      </Txt>
      {detail !== undefined && (
        <Txt color="quiet" align="center">
          {detail}
        </Txt>
      )}
      {action && <Button kind="main" {...action} />}
      {children}
    </View>
  );
}

const loading = msg('Đang tải', 'Loading');

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={useT()(loading)}>
      <Group>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} style={styles.row}>
            <Divider />
            <View style={[styles.bone, { width: row % 2 ? '45%' : '65%' }]} />
            <View style={[styles.bone, { width: '30%' }]} />
          </View>
        ))}
      </Group>
    </View>
  );
}
