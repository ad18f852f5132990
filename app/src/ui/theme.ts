import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  ground: '#F2F3F7',
  surface: '#FFFFFF',
  fill: '#E8EAF0',
  line: '#DFE2E9',
  outline: '#868D9E',
  text: '#14171F',
  quiet: '#596073',
  accent: '#0B5CD5',
  onAccent: '#FFFFFF',
  good: '#12693A',
  warning: '#8A5200',
  bad: '#B4231C',
  quietSoft: '#ECEEF3',
  accentSoft: '#E3EDFC',
  goodSoft: '#E1F4E8',
  warningSoft: '#FDF0D8',
  badSoft: '#FCE8E6',
  scrim: 'rgba(13, 15, 19, 0.5)',
  camera: '#0D0F13',
  onCamera: '#FFFFFF',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#0D0F13',
  surface: '#1A1D24',
  fill: '#272B35',
  line: '#2E333E',
  outline: '#6F7789',
  text: '#F1F3F7',
  quiet: '#A3AABA',
  accent: '#7DB2FF',
  onAccent: '#071B3A',
  good: '#62D394',
  warning: '#F2B85B',
  bad: '#FF9089',
  quietSoft: '#272B35',
  accentSoft: '#182B49',
  goodSoft: '#133222',
  warningSoft: '#382A10',
  badSoft: '#401B19',
  scrim: 'rgba(0, 0, 0, 0.65)',
  camera: '#000000',
  onCamera: '#FFFFFF',
};

/** The four status colours, and grey for what needs no attention. */
export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'quiet';

export const space = (steps: number): number => steps * 4;

export const radius = { small: 8, group: 12, sheet: 20, round: 999 };

export const size = { target: 48, mainAction: 56, form: 640, record: 800, dashboard: 1240, sidebar: 256, pane: 460 };

export const fontFamily = 'Be Vietnam Pro';

/** Line heights leave room for two stacked marks, as in "ể". */
export const typography = {
  lead: { fontSize: 28, lineHeight: 38, fontWeight: '600', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  figure: { fontSize: 17, lineHeight: 24, fontWeight: '600', letterSpacing: -0.3 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 18, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** Read from the system once, at the root: React Native's own hooks add a listener for every component that uses them. */
export const SurroundingsContext = createContext({ isDark: false, hasSidebar: false, hasTables: false, fontScale: 1 });

export function useSurroundings() {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const [hasSidebar, hasTables] = [width >= 768, width >= 1100];
  return useMemo(() => ({ isDark, hasSidebar, hasTables, fontScale }), [isDark, hasSidebar, hasTables, fontScale]);
}

export const useLayout = () => use(SurroundingsContext);

export const useColors = (): Colors => (useLayout().isDark ? dark : light);

/** A hook for styles that use colours. They are built once for each scheme, when it is first used. */
export function themed<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!built.has(colors)) built.set(colors, StyleSheet.create(build(colors)));
    return built.get(colors) as Styles;
  };
}
