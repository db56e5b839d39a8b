import type {Page} from 'playwright-core';

import {BRAND_COLOURS, PALETTES} from 'theme/palettes';

import {writeProjectFile} from './files';
import {BRAND_TILE, renderTile, type Tile} from './mark';

const CATALOGUE = 'ios/Lanetap/Images.xcassets';
const ICON_PX = 1024;
const LAUNCH_LOGO_PT = 112;

interface CatalogueImage {
  sizePx: number;
  tile: Tile;
  entry: {filename: string} & Record<string, unknown>;
}

const appearance = (value: 'dark' | 'tinted') => ({
  appearances: [{appearance: 'luminosity', value}],
});

/** Square, since iOS rounds the corners itself. */
const appIcon = (
  look: Partial<Tile>,
  variant?: 'dark' | 'tinted',
): CatalogueImage => ({
  sizePx: ICON_PX,
  tile: {...BRAND_TILE, cornerRadius: 0, ...look},
  entry: {
    filename: `${variant ?? 'light'}.png`,
    idiom: 'universal',
    platform: 'ios',
    size: `${ICON_PX}x${ICON_PX}`,
    ...(variant && appearance(variant)),
  },
});

const launchLogo = (scale: number): CatalogueImage => ({
  sizePx: LAUNCH_LOGO_PT * scale,
  tile: BRAND_TILE,
  entry: {
    filename: `logo@${scale}x.png`,
    idiom: 'universal',
    scale: `${scale}x`,
  },
});

function writeContents(set: string, contents: object) {
  const described = {...contents, info: {author: 'xcode', version: 1}};
  writeProjectFile(
    `${CATALOGUE}/${set}/Contents.json`,
    `${JSON.stringify(described, null, 2)}\n`,
  );
}

async function writeImageSet(
  page: Page,
  set: string,
  images: CatalogueImage[],
) {
  for (const {sizePx, tile, entry} of images) {
    writeProjectFile(
      `${CATALOGUE}/${set}/${entry.filename}`,
      await renderTile(page, sizePx, tile),
    );
  }
  writeContents(set, {images: images.map(({entry}) => entry)});
}

function colourEntry(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: {red, green, blue, alpha: '1.000'},
    },
  };
}

function writeColourSet(set: string, role: 'accent' | 'ground') {
  writeContents(set, {
    colors: [
      colourEntry(PALETTES.light[role]),
      {...colourEntry(PALETTES.dark[role]), ...appearance('dark')},
    ],
  });
}

export async function writeIosArtwork(page: Page) {
  writeColourSet('Accent.colorset', 'accent');
  writeColourSet('Ground.colorset', 'ground');
  await writeImageSet(page, 'AppIcon.appiconset', [
    appIcon({}),
    appIcon({ink: BRAND_COLOURS.aqua, ground: 'none'}, 'dark'),
    appIcon({ink: 'white', ground: 'black'}, 'tinted'),
  ]);
  await writeImageSet(page, 'LaunchLogo.imageset', [2, 3].map(launchLogo));
}
