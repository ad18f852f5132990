import { Text, type TextStyle } from 'react-native';
import { useT, type Label } from './language';
import { fontFamily, typography, useColors, type Colors } from './theme';

export interface TxtProps {
  children: Label;
  kind?: keyof typeof typography;
  color?: keyof Colors;
  align?: 'center' | 'right';
  lines?: number;
  isHeading?: boolean;
  style?: TextStyle;
}

export function Txt({ children, kind = 'body', color = 'text', align, lines, isHeading, style }: TxtProps) {
  const t = useT();
  const colors = useColors();
  const figures: TextStyle | undefined = align === 'right' ? { fontVariant: ['tabular-nums'] } : undefined;
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      numberOfLines={lines}
      style={[typography[kind], { fontFamily, color: colors[color], textAlign: align, flexShrink: 1 }, figures, style]}
    >
      {t(children)}
    </Text>
  );
}
