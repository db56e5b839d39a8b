import {memo} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {LOGO} from 'assets/logo';
import {BRAND_COLOURS} from 'theme/palettes';

function Logo({size}: {size: number}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      aria-hidden>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill={BRAND_COLOURS.aqua}
      />
      <Path
        d={LOGO.strokes}
        fill="none"
        stroke={BRAND_COLOURS.ink}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...LOGO.dot} fill={BRAND_COLOURS.ink} />
    </Svg>
  );
}

export default memo(Logo);
