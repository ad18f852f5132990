import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** Three ledger lines, the middle one ticked. `web/public/icon.svg` is the same drawing. */
export function Logo({ size }: { size: number }) {
  const { accent, onAccent } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" style={{ flexShrink: 0 }}>
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Path
        d="M18 19h28M18 32h9M18 45h28M34 32l4 4 8-8"
        stroke={onAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
