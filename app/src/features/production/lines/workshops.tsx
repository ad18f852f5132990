import { groupBy } from '@erp/domain/core/collections';
import type { ProductionLine } from '@erp/domain/production/lines';
import { useState } from 'react';
import { View } from 'react-native';
import { Stack } from '../../../ui/layout';
import { space } from '../../../ui/theme';
import type { Press } from '../../../ui/touchable';
import { Txt } from '../../../ui/txt';
import { LineCard } from './line-card';
import { useRunningClock } from './use-running-clock';

const LEAST_CARD_WIDTH = { near: 300, far: 440 };
const HALF_GAP = space(1.5);

interface Props {
  lines: readonly ProductionLine[];
  seenFrom: keyof typeof LEAST_CARD_WIDTH;
  pressOf?: (line: ProductionLine) => Press;
}

/** Lines keep their places whatever their status, so that people learn where to look. */
export function Workshops({ lines, seenFrom, pressOf }: Props) {
  const now = useRunningClock();
  const [width, setWidth] = useState(0);
  const across = Math.max(Math.floor(width / LEAST_CARD_WIDTH[seenFrom]), 1);
  return (
    <View style={{ gap: space(5) }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {[...groupBy(lines, (line) => line.workshop)].map(([workshop, own]) => (
        <Stack key={workshop} gap={2}>
          <Txt kind={seenFrom === 'far' ? 'title' : 'label'} color="quiet" isHeading>
            {workshop}
          </Txt>
          <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP }}>
            {own.map((line) => (
              <View key={line.id} style={{ width: `${Math.floor(10_000 / across) / 100}%`, padding: HALF_GAP }}>
                <LineCard line={line} now={now} seenFrom={seenFrom} {...pressOf?.(line)} />
              </View>
            ))}
          </View>
        </Stack>
      ))}
    </View>
  );
}
