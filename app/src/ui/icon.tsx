import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { radius, useColors, type Colors, type Tone } from './theme';

export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: Shape,
  color = 'quiet',
  size = 20,
}: {
  glyph: Glyph;
  color?: keyof Colors;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <Shape size={size} color={useColors()[color]} />
    </View>
  );
});

/** An icon on a tinted square, to lead a row or an empty state. */
export function IconTile({ glyph, tone = 'accent', size = 36 }: { glyph: Glyph; tone?: Tone; size?: number }) {
  const backgroundColor = useColors()[`${tone}Soft`];
  const borderRadius = size > 48 ? radius.sheet : radius.small;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}
