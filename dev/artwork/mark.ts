import type {Page} from 'playwright-core';

import {LOGO} from 'assets/logo';
import {BRAND_COLOURS} from 'theme/palettes';

export interface Tile {
  ink: string;
  ground: string;
  cornerRadius: number;
  /** Empty space on each side, in the logo's units. */
  margin: number;
}

export const BRAND_TILE: Tile = {
  ink: BRAND_COLOURS.ink,
  ground: BRAND_COLOURS.aqua,
  cornerRadius: LOGO.cornerRadius,
  margin: 0,
};

const {cx, cy, r} = LOGO.dot;

/** Two arcs, because Android's vector drawables have no circle. */
export const DOT_PATH = `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export async function renderTile(page: Page, sizePx: number, tile: Tile) {
  const side = LOGO.size + 2 * tile.margin;
  await page.setViewportSize({width: sizePx, height: sizePx});
  await page.setContent(`
    <svg style="position: fixed; inset: 0" viewBox="${-tile.margin} ${-tile.margin} ${side} ${side}">
      <rect width="${LOGO.size}" height="${LOGO.size}" rx="${tile.cornerRadius}" fill="${tile.ground}"/>
      <path d="${LOGO.strokes}" fill="none" stroke="${tile.ink}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round"/>
      <path d="${DOT_PATH}" fill="${tile.ink}"/>
    </svg>`);
  return page.screenshot({omitBackground: true});
}
