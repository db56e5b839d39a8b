import type {Page} from 'playwright-core';

import {LOGO} from 'assets/logo';
import {PALETTES, type Palette} from 'theme/palettes';

import {writeProjectFile} from './files';
import {BRAND_TILE, DOT_PATH, renderTile} from './mark';

const RES = 'android/app/src/main/res';

/** Android 7 has no adaptive icons. */
const LEGACY_ICON_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** The mark, `logoDp` wide with its tile's padding, centred on a larger or smaller canvas. */
function vectorMark(canvasDp: number, logoDp: number, ink: string) {
  const scale = logoDp / LOGO.size;
  const offset = (canvasDp - logoDp) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${canvasDp}"
    android:viewportHeight="${canvasDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        <path
            android:pathData="${LOGO.strokes}"
            android:strokeColor="${ink}"
            android:strokeLineCap="round"
            android:strokeWidth="${LOGO.strokeWidth}" />
        <path
            android:fillColor="${ink}"
            android:pathData="${DOT_PATH}" />
    </group>
</vector>
`;
}

const colours = ({accent, ground}: Palette) => `<resources>
    <color name="accent">${accent}</color>
    <color name="ground">${ground}</color>
    <color name="tile">${BRAND_TILE.ground}</color>
</resources>
`;

export async function writeAndroidArtwork(page: Page) {
  writeProjectFile(`${RES}/values/colors.xml`, colours(PALETTES.light));
  writeProjectFile(`${RES}/values-night/colors.xml`, colours(PALETTES.dark));
  // At 60 dp the waves' ends stay inside the 66 dp circle that no mask cuts.
  writeProjectFile(
    `${RES}/drawable/ic_launcher_foreground.xml`,
    vectorMark(108, 60, BRAND_TILE.ink),
  );
  writeProjectFile(
    `${RES}/drawable/ic_notification.xml`,
    vectorMark(24, 28, '#FFFFFF'),
  );

  for (const [density, sizePx] of Object.entries(LEGACY_ICON_PX)) {
    writeProjectFile(
      `${RES}/mipmap-${density}/ic_launcher.png`,
      await renderTile(page, sizePx, {...BRAND_TILE, margin: 4}),
    );
  }
}
