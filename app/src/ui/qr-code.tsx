import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useT, type Label } from './language';
import { useColors } from './theme';

const QUIET_ZONE = 4;
const SQUARE = 5;

/** `squares` are rows of 0 and 1. It is dark on light in either theme, as scanners expect. */
export function QrCode({ label, squares }: { label: Label; squares: readonly string[] }) {
  const { camera, onCamera } = useColors();
  const side = squares.length + 2 * QUIET_ZONE;
  const path = squares.flatMap((row, y) =>
    [...row].map((square, x) => (square === '1' ? `M${x + QUIET_ZONE} ${y + QUIET_ZONE}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={useT()(label)}>
      <Svg width={side * SQUARE} height={side * SQUARE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={onCamera} />
        <Path d={path.join('')} fill={camera} />
      </Svg>
    </View>
  );
}
