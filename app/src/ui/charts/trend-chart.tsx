import { msg } from '@erp/domain/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import Svg, { Line } from 'react-native-svg';
import { IconButton } from '../button';
import { Icon } from '../icon';
import type { Label } from '../language';
import { Columns, Inline, Stack } from '../layout';
import { size, space, useColors } from '../theme';
import { Touchable, type Press } from '../touchable';
import { Txt } from '../txt';
import { LinePlot, type PlotProps } from './line-plot';

const m = {
  whole: msg('Cả kỳ', 'Whole period'),
  earlier: msg('Điểm trước', 'Earlier point'),
  later: msg('Điểm sau', 'Later point'),
};

type Series = PlotProps['lines'][number] & {
  label: Label;
  /** The exact figure at a point, or of the whole period, and what opens the records behind it. */
  reading(index?: number): Press & { figure: Label };
};

interface Props extends PlotProps {
  lines: readonly Series[];
  /** Names each point in full. */
  captions: readonly Label[];
}

function LegendEntry({ series, cursor, isDashed }: { series: Series; cursor?: number; isDashed: boolean }) {
  const { figure, ...press } = series.reading(cursor);
  return (
    <Touchable fades {...press} style={{ minHeight: size.target }}>
      <Inline gap={1}>
        <Svg width={space(6)} height={space(1)}>
          <Line
            x1={0}
            x2={space(5)}
            y1={2}
            y2={2}
            stroke={useColors()[series.tone]}
            strokeWidth={3}
            strokeDasharray={isDashed ? '8 4' : undefined}
          />
        </Svg>
        <Txt kind="label" color="quiet">
          {series.label}
        </Txt>
        <Icon glyph={ChevronRight} color="outline" size={14} />
      </Inline>
      <Txt kind="strong">{figure}</Txt>
    </Touchable>
  );
}

/** A plot whose legend reads out the cursor's point. The arrows move the cursor without a gesture. */
export function TrendChart({ captions, ...plot }: Props) {
  const [position, setPosition] = useState<number>();
  const whole = captions.length;
  const cursor = position !== undefined && position < whole ? position : undefined;
  const step = (by: number) => setPosition(((cursor ?? whole) + by + whole + 1) % (whole + 1));
  return (
    <Stack gap={2}>
      <Inline gap={0} style={{ marginVertical: -space(3), marginRight: -space(3) }}>
        <Stack grow>
          <Txt kind="label">{captions[cursor ?? whole] ?? m.whole}</Txt>
        </Stack>
        <IconButton label={m.earlier} icon={ChevronLeft} onPress={() => step(-1)} />
        <IconButton label={m.later} icon={ChevronRight} onPress={() => step(1)} />
      </Inline>
      <Columns gap={2}>
        {plot.lines.map((series, index) => (
          <LegendEntry key={series.tone} series={series} cursor={cursor} isDashed={index > 0} />
        ))}
      </Columns>
      <LinePlot {...plot} cursor={cursor} onCursor={setPosition} />
    </Stack>
  );
}
