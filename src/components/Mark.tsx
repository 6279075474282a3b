import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

/** Seven of eight seats around the table; the eighth is arriving, as the tail of the Q. */
const SEATS = [0, 2, 3, 4, 5, 6, 7].map((seat) => (seat * Math.PI) / 4);

export function Mark({ size }: { size: number }): ReactNode {
  const { onBrand, brandLight, brandAccent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={onBrand} />
      {SEATS.map((angle) => (
        <Circle
          key={angle}
          cx={50 + 25 * Math.cos(angle)}
          cy={49 + 25 * Math.sin(angle)}
          r={7}
          fill={brandLight}
        />
      ))}
      <Line
        x1={59}
        y1={58}
        x2={76}
        y2={75}
        stroke={brandAccent}
        strokeWidth={13}
        strokeLinecap="round"
      />
    </Svg>
  );
}
