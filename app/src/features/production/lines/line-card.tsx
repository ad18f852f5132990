import { msg } from '@erp/domain/core/text';
import type { ProductionLine } from '@erp/domain/production/lines';
import { reasonText } from '@erp/domain/production/reasons';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Inline, Stack } from '../../../ui/layout';
import { radius, space, themed, useColors } from '../../../ui/theme';
import { Touchable, type Press } from '../../../ui/touchable';
import { Txt } from '../../../ui/txt';
import { fractionOf, lineLooks, outOf, timeBetween } from '../labels';

const noOrder = msg('Không có lệnh đang làm', 'No order in hand');

const useStyles = themed((colors) => ({
  card: { flexGrow: 1, borderRadius: radius.group, overflow: 'hidden', backgroundColor: colors.surface },
  band: { paddingHorizontal: space(4), paddingVertical: space(2), justifyContent: 'space-between', rowGap: 0 },
  body: { flexGrow: 1, padding: space(4), paddingTop: space(3), justifyContent: 'space-between' },
  apart: { justifyContent: 'space-between', rowGap: 0 },
  track: { height: space(2), borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.quietSoft },
  bar: { height: '100%', backgroundColor: colors.accent },
}));

const sizes = {
  near: { name: 'title', main: 'strong', minor: 'detail', icon: 20 },
  far: { name: 'lead', main: 'lead', minor: 'title', icon: 30 },
} as const;

export function LineCard({
  line,
  now,
  seenFrom = 'near',
  ...press
}: Press & { line: ProductionLine; now: string; seenFrom?: keyof typeof sizes }) {
  const styles = useStyles();
  const { tone, icon, label } = lineLooks[line.status];
  const backgroundColor = useColors()[tone];
  const size = sizes[seenFrom];
  const { order } = line;
  const Box = press.onPress ? Touchable : View;
  return (
    <Box {...press} style={styles.card}>
      <Inline wrap style={{ ...styles.band, backgroundColor }}>
        <Inline>
          <Icon glyph={icon} color="surface" size={size.icon} />
          <Txt kind={size.main} color="surface">
            {label}
          </Txt>
        </Inline>
        <Txt kind={size.minor} color="surface">
          {timeBetween(line.updatedAt, now)}
        </Txt>
      </Inline>
      <Stack gap={2} style={styles.body}>
        <Stack>
          <Txt kind={size.name}>{line.name}</Txt>
          {line.statusReason !== null && (
            <Txt kind={size.minor} color={tone}>
              {reasonText(line.statusReason)}
            </Txt>
          )}
        </Stack>
        <Stack gap={1}>
          <Txt kind={size.minor} color="quiet" lines={2}>
            {order?.itemName ?? noOrder}
          </Txt>
          {order && (
            <>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${fractionOf(order.goodQty, order.plannedQty) * 100}%` }]} />
              </View>
              <Inline wrap style={styles.apart}>
                <Txt kind={size.minor} color="quiet">
                  {order.number}
                </Txt>
                <Txt kind={size.main} align="right">
                  {outOf(order.goodQty, order.plannedQty, order.unit)}
                </Txt>
              </Inline>
            </>
          )}
        </Stack>
      </Stack>
    </Box>
  );
}
