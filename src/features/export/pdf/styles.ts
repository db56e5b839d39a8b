import map from 'lodash/map';

import {MEDALS} from 'theme/palettes';
import {PRINT_COLOURS, PRINT_TYPE, PRINT_WEIGHTS} from 'theme/print';
import type {fonts} from 'theme/tokens';

import type {Paper} from './paper';
import {INSET_PT} from './table';

/** Each bundled TTF as base64. */
export type FontData = Record<keyof typeof fonts, string>;

const {deep, float, ink, muted, paper, rule, tint, warm, warmTint} =
  PRINT_COLOURS;

// Phones print without waiting for fonts: `swap` gives the fallback, not blank text.
const fontFaces = (fontData: FontData) =>
  map(
    PRINT_WEIGHTS,
    (weight, name: keyof FontData) => `@font-face {
      font-family: Nunito; font-weight: ${weight}; font-display: swap;
      src: url(data:font/ttf;base64,${fontData[name]});
    }`,
  );

// iOS lays a page out narrower than its size in CSS points, then shrinks a wider
// document to fit. A body exactly as wide as the paper thus prints true to size.
const pageRules = ({widthPt}: Paper) => `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; flex: none }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none;
}
body {
  width: ${widthPt}pt;
  font-family: Nunito, "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: none; text-rendering: geometricPrecision;
}
.stack.page { display: block; margin: 0 auto }
.page + .page { page-break-before: always; break-before: page }`;

const TYPE_RULES = [
  // Where it is supported, trimming centres the digits whatever the font.
  'p { white-space: nowrap; text-box: trim-both cap alphabetic; align-content: center }',
  ...map(
    PRINT_TYPE,
    ({weight, sizePt, leadingPt}, name) =>
      `.${name} { font-weight: ${PRINT_WEIGHTS[weight]}; font-size: ${sizePt}pt; line-height: ${leadingPt}pt; height: ${leadingPt}pt }`,
  ),
  ...map(
    {ink, muted, deep, warm},
    (colour, tone) => `.${tone} { color: ${colour} }`,
  ),
];

const LAYOUT_RULES = `
.stack { display: flex; flex-direction: column }
.row { display: flex; align-items: center }
.top { align-items: flex-start }
.bottom { align-items: flex-end }
.baseline { align-items: baseline }
.start { text-align: left }
.end { align-items: flex-end; text-align: right }
.centred { justify-content: center; text-align: center }
.spread { justify-content: space-between }
.close > * + * { margin-left: 3pt }
.spaced > * + * { margin-left: 6pt }
.apart > * + * { margin-left: 12pt }
.inset { padding: 0 ${INSET_PT}pt }
.cell > * { flex-shrink: 1; min-height: 0 }
.cell p { max-height: 100% }`;

// Rules are drawn over their box, so that they add nothing to its height.
const DECORATION_RULES = `
.ruled-above, .ruled-below, .ruled-between > *, .underlined, .card { position: relative }
::after { position: absolute; top: 0; right: 0; bottom: 0; left: 0 }
.ruled-above::after, .ruled-between > * + *::after { content: ""; border-top: 0.5pt solid ${rule} }
.ruled-below::after { content: ""; border-bottom: 0.5pt solid ${rule} }
.underlined::after { content: ""; border-bottom: 0.75pt solid ${deep} }
.card + .card::after { content: ""; border-left: 0.5pt solid ${rule} }
.band { background: ${tint} }
.step { background: ${tint}; border-radius: 6pt 6pt 0 0; margin: 0 1.5pt }
.step-1 { background: ${warmTint} }
.chip, .disc { align-items: center; justify-content: center }
.chip { border: 0.75pt solid ${deep}; border-radius: 3pt; background: ${paper} }
.disc { border-radius: 50% }
.pill { border: 0.75pt solid ${ink}; border-radius: 6pt; padding: 0 4pt; background: ${paper} }
.best { border-color: ${float}; background: ${warmTint} }`;

const MEDAL_RULES = map(
  MEDALS,
  ({fill}, place) => `.place-${place} { background: ${fill} }`,
);

export const styles = (size: Paper, fontData: FontData) =>
  [
    ...fontFaces(fontData),
    pageRules(size),
    ...TYPE_RULES,
    LAYOUT_RULES,
    DECORATION_RULES,
    ...MEDAL_RULES,
  ].join('\n');
