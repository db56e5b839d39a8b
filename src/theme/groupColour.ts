import tinycolor from 'tinycolor2';

import type {Solid} from './palettes';

/** A group's colour, with whichever of black and white reads better on it. */
export const groupSolid = (colorHex: string): Solid => ({
  fill: colorHex,
  rim: tinycolor.mix(colorHex, '#808080', 40).toHexString(),
  ink: tinycolor.mostReadable(colorHex, ['#000000', '#ffffff']).toHexString(),
});
