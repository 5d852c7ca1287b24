import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../../theme';

/** A road that runs ahead, on a white tile. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.card} />
      <Path
        d="M39 22 21 78M61 22 79 78"
        stroke={colors.deep}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M50 23v8M50 44v10M50 67v12"
        stroke={colors.bright}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
