import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useT, type Label } from '../language';
import { fontFamily, space, typography, useColors, type Tone } from '../theme';
import { ticksFor } from './scale';

const HEIGHT = space(48);
const GUTTER = space(2);
const LEFT = space(16);
const RIGHT = space(5);
const LABEL_WIDTH = space(10);
/** The library keeps this much free under its lines, whatever is drawn there. */
const UNDER_LINES = 40;

export interface PlotProps {
  lines: readonly { tone: Tone; values: readonly number[] }[];
  /** One for each value, of which those that fit are shown. */
  ticks: readonly Label[];
  axisText: (value: number) => Label;
  /** Shades the last stretch, whose period is still running. */
  isUnfinished?: boolean;
}

/** Lines over shared axes, with a cursor that follows a finger or the mouse and snaps to the nearest point. */
export function LinePlot({
  lines,
  ticks,
  axisText,
  isUnfinished,
  cursor,
  onCursor,
}: PlotProps & { cursor?: number; onCursor(index: number): void }) {
  const t = useT();
  const colors = useColors();
  const [fullWidth, setFullWidth] = useState(space(80));
  const width = Math.max(fullWidth - LEFT - RIGHT, 1);
  const levels = ticksFor(lines.flatMap((line) => line.values));
  const [min = 0, max = 1] = [levels[0], levels.at(-1)];
  const last = ticks.length - 1;
  const x = (index: number) => LEFT + width * (last ? index / last : 0.5);
  const y = (value: number) => GUTTER + ((HEIGHT - 2 * GUTTER) * (max - value)) / (max - min);
  const labelEvery = Math.ceil((last * LABEL_WIDTH * (last > 6 ? 1.4 : 1)) / width) || 1;
  const lettering = { fontFamily, fontSize: typography.badge.fontSize, fill: colors.quiet };

  const data = useMemo(() => {
    // One point makes no line, so it is drawn as a level one.
    const pointsOf = (values: readonly number[]) =>
      (values.length > 1 ? values : [...values, ...values]).map((value, timestamp) => ({ timestamp, value }));
    return Object.fromEntries(lines.map(({ tone, values }) => [tone, pointsOf(values)]));
  }, [lines]);

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT + space(6), overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFullWidth(layout.width)}
    >
      <Svg width={fullWidth} height={HEIGHT + space(6)} style={StyleSheet.absoluteFill}>
        {isUnfinished && last > 0 && (
          <Rect x={x(last - 0.5)} y={GUTTER} width={fullWidth} height={HEIGHT - 2 * GUTTER} fill={colors.ground} />
        )}
        {levels.map((level) => (
          <G key={level}>
            <Line x1={LEFT} x2={fullWidth} y1={y(level)} y2={y(level)} stroke={level ? colors.line : colors.outline} />
            <Text {...lettering} x={LEFT - GUTTER} y={y(level) + space(1)} textAnchor="end">
              {t(axisText(level))}
            </Text>
          </G>
        ))}
        {ticks.map(
          (tick, index) =>
            (last - index) % labelEvery === 0 && (
              <Text key={index} {...lettering} x={x(index)} y={HEIGHT + space(4)} textAnchor="middle">
                {t(tick)}
              </Text>
            ),
        )}
        {cursor !== undefined && (
          <G>
            <Line x1={x(cursor)} x2={x(cursor)} y1={0} y2={HEIGHT} stroke={colors.outline} strokeDasharray="3 3" />
            {lines.map(({ tone, values }) => (
              <Circle key={tone} cx={x(cursor)} cy={y(values[cursor] ?? 0)} r={5} fill={colors[tone]} />
            ))}
          </G>
        )}
      </Svg>
      <GestureHandlerRootView style={{ position: 'absolute', left: LEFT, width }}>
        <LineChart.Provider
          key={width}
          data={data}
          yRange={{ min, max }}
          onCurrentIndexChange={(index) => index >= 0 && onCursor(Math.min(index, last))}
        >
          <LineChart.Group>
            {lines.map(({ tone }, index) => (
              <LineChart key={tone} id={tone} width={width} height={HEIGHT + UNDER_LINES} yGutter={GUTTER}>
                {index === 0 && (
                  <Svg width={width} height={y(0)} style={StyleSheet.absoluteFill}>
                    <LineChart.Gradient color={colors[tone]} />
                  </Svg>
                )}
                <LineChart.Path
                  color={colors[tone]}
                  width={2.5}
                  showInactivePath={false}
                  pathProps={{ strokeDasharray: index ? '6 4' : undefined }}
                />
                {index === lines.length - 1 && (
                  <LineChart.Cursor type="line" minDurationMs={60}>
                    <LineChart.HoverTrap />
                  </LineChart.Cursor>
                )}
              </LineChart>
            ))}
          </LineChart.Group>
        </LineChart.Provider>
      </GestureHandlerRootView>
    </View>
  );
}
