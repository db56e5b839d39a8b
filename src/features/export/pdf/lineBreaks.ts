import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';

import {PRINT_TYPE} from 'theme/print';

export type TypeStyle = keyof typeof PRINT_TYPE;

/**
 * The most that a bold character takes, in ems, in Nunito or any usual sans
 * serif. Nothing can be measured here, and the renderer may swap the font.
 */
const WIDEST_EMS: [RegExp, number][] = [
  [/^[ ijlI.,:;'’·|/]/, 0.4],
  [/^[frt!()[\]-]/, 0.5],
  [/^[csz"?]/, 0.6],
  [/^[\daekovxy]/, 0.7],
  [/^[bdghnpqu]/, 0.72],
  [/^[mwMW@%]/, 1.11],
  [/^[!-~×−≈]/, 0.88],
  [/^[\u00a1-\u06ff\u3000-\u9fff]/, 1.2],
];
const EMOJI_EMS = 1.5;
const MEDIUM_TO_BOLD = 0.93;

// A font that lacks a joined emoji draws each of its parts.
const emsOf = memoize(
  (character: string) =>
    WIDEST_EMS.find(([pattern]) =>
      pattern.test(character.normalize('NFD')),
    )?.[1] ?? EMOJI_EMS * character.split('\u200d').length,
);

export function widestPt(text: string, style: TypeStyle): number {
  const {sizePt, weight} = PRINT_TYPE[style];
  return (
    sumBy(toArray(text), emsOf) *
    sizePt *
    (weight === 'medium' ? MEDIUM_TO_BOLD : 1)
  );
}

/** Breaks between words, and inside one only when it is longer than a line. */
export function breakLines(
  text: string,
  style: TypeStyle,
  widthPt: number,
): string[] {
  const pieces = text
    .trim()
    .split(/\s+/)
    .flatMap(word => [
      ...(widestPt(word, style) > widthPt ? toArray(word) : [word]),
      ' ',
    ]);
  const lines: string[] = [];
  let line = '';
  let usedPt = 0;
  for (const piece of pieces) {
    const piecePt = widestPt(piece, style);
    if (piece !== ' ' && usedPt + piecePt > widthPt) {
      lines.push(line);
      line = '';
      usedPt = 0;
    }
    line += piece;
    usedPt += piecePt;
  }
  return [...lines, line].map(full => full.trimEnd());
}
