import { translate } from '@erp/domain/core/text';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useLanguage, type Label } from './language';
import { fontFamily, themed, typography, type Colors } from './theme';

export interface TxtProps {
  children: Label;
  kind?: keyof typeof typography;
  color?: keyof Colors;
  align?: 'center' | 'right';
  lines?: number;
  isHeading?: boolean;
  /** Its place cannot grow, so it follows the phone's text size only a little. */
  isConfined?: boolean;
  style?: StyleProp<TextStyle>;
}

const useStyles = themed(() => ({
  ...typography,
  base: { fontFamily, flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
const useInks = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export function Txt({ children, kind = 'body', color = 'text', align, lines, isHeading, isConfined, style }: TxtProps) {
  const styles = useStyles();
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      numberOfLines={lines}
      maxFontSizeMultiplier={isConfined ? 1.2 : undefined}
      style={[styles.base, styles[kind], useInks()[color], align && styles[align], style]}
    >
      {translate(children, useLanguage())}
    </Text>
  );
}
