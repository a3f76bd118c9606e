import { create } from 'qrcode';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

// The blank margin that the QR standard requires, in modules.
const QUIET_ZONE = 4;

export function QrCode({ value, size }: { value: string; size: number }) {
  const { modules } = create(value);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  const side = modules.size + 2 * QUIET_ZONE;
  return (
    <Svg width={size} height={size} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
      <Rect x={-QUIET_ZONE} y={-QUIET_ZONE} width={side} height={side} fill={colors.surface} />
      <Path d={squares.join('')} fill={colors.black} />
    </Svg>
  );
}
