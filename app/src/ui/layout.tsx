import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props {
  /** In steps of 4. */
  gap?: number;
  grow?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
}

const { growing, inline, wrapping } = StyleSheet.create({
  growing: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

export const Stack = ({ gap = 0, grow, style, children }: Props) => (
  <View style={[{ gap: space(gap) }, grow && growing, style]}>{children}</View>
);

export const Inline = ({ gap = 2, grow, wrap, style, children }: Props & { wrap?: boolean }) => (
  <View style={[inline, { gap: space(gap) }, wrap && wrapping, grow && growing, style]}>{children}</View>
);

/** Children side by side in equal shares, wrapping where each would have less than `least` points. */
export const Columns = ({ least = 140, gap = 3, children }: Pick<Props, 'gap' | 'children'> & { least?: number }) => (
  <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space(gap) }}>
    {Children.map(
      children,
      (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: least, minWidth: 0 }}>{child}</View>,
    )}
  </View>
);
