import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';

import {tidy} from 'domain/text';
import {PRINT_TYPE} from 'theme/print';

export type TypeStyle = keyof typeof PRINT_TYPE;

/**
 * The most that a bold character takes, in ems, in Nunito or any usual sans
 * serif. Nothing can be measured here, and the renderer may swap the font.
 */
const WIDEST_EMS: [RegExp, number][] = [
  [/^[ ijlI.,:;'’·|/]/, 0.4],
  [/^[frt!()[\]-]/, 0.5],
  [/^[csz"?]/, 0.61],
  [/^[\daekovxy]/, 0.7],
  [/^[bdghnpqu]/, 0.72],
  [/^[mwM@%]/, 1.11],
  [/^W/, 1.2],
  [/^[!-~×−≈]/, 0.9],
  [/^[ЖШЩЉЊ]/, 1.35],
  [/^[\u00a1-\u06ff\u3000-\u9fff]/, 1.2],
];
const EMOJI_EMS = 1.5;
const MEDIUM_TO_BOLD = 0.93;
const BALANCING_STEP_PT = 20;

/** Any space but those in "4 × 100 m". */
const BREAKING_SPACE = /(?<!×) (?!×|m(?: |$))/;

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

const wordsOf = (text: string) => tidy(text).split(BREAKING_SPACE);

/** Breaks between words, and inside one only when it is longer than a line. */
export function breakLines(
  text: string,
  style: TypeStyle,
  widthPt: number,
): string[] {
  function fill(pieces: string[], joint: string) {
    const jointPt = widestPt(joint, style);
    const lines: string[] = [];
    let usedPt = Infinity;
    for (const piece of pieces) {
      const piecePt = widestPt(piece, style);
      usedPt += jointPt + piecePt;
      if (usedPt > widthPt) {
        lines.push(piece);
        usedPt = piecePt;
      } else {
        lines.push(lines.pop() + joint + piece);
      }
    }
    return lines;
  }
  return fill(
    wordsOf(text).flatMap(word =>
      widestPt(word, style) > widthPt ? fill(toArray(word), '') : word,
    ),
    ' ',
  );
}

/** The least width at which the text takes no more lines, and no word is cut. */
export function balancedWidthPt(
  text: string,
  style: TypeStyle,
  widthPt: number,
): number {
  const linesAt = (triedPt: number) => breakLines(text, style, triedPt).length;
  const longestWordPt = Math.max(
    ...wordsOf(text).map(word => widestPt(word, style)),
  );
  const fewestLines = linesAt(widthPt);
  return (
    range(longestWordPt, widthPt, BALANCING_STEP_PT).find(
      triedPt => linesAt(triedPt) === fewestLines,
    ) ?? widthPt
  );
}
