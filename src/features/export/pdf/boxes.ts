import compact from 'lodash/compact';
import escape from 'lodash/escape';
import floor from 'lodash/floor';
import sum from 'lodash/sum';

import {PRINT_TYPE} from 'theme/print';

import {breakLines, widestPt, type TypeStyle} from './lineBreaks';

/** Markup whose height is known before any renderer sees it. */
export interface Box {
  html: string;
  heightPt: number;
  /** How much taller it may grow, on a page with room to spare. */
  givePt?: number;
}

export type Tone = 'ink' | 'muted' | 'deep' | 'warm';

interface Frame {
  className?: string;
  widthPt?: number;
  /** Replaces the height of the content. */
  heightPt?: number;
  abovePt?: number;
  belowPt?: number;
  givePt?: number;
}

type Children = readonly (Box | false | null)[];

const tallest = (sizesPt: number[]) => Math.max(0, ...sizesPt);

function framed(
  direction: 'stack' | 'row',
  children: Children,
  frame: Frame,
): Box {
  const boxes = compact(children);
  const combine = direction === 'stack' ? sum : tallest;
  const contentPt = combine(boxes.map(box => box.heightPt));
  const givePt =
    combine(boxes.map(box => box.givePt ?? 0)) + (frame.givePt ?? 0);
  const {className = '', widthPt, abovePt = 0, belowPt = 0} = frame;
  const heightPt = abovePt + (frame.heightPt ?? contentPt) + belowPt;
  const style = compact([
    givePt > 0
      ? `min-height:${heightPt}pt;max-height:${heightPt + givePt}pt;flex-grow:${givePt};align-self:stretch`
      : `height:${heightPt}pt`,
    widthPt && `width:${widthPt}pt;max-width:${widthPt}pt`,
    abovePt && `padding-top:${abovePt}pt`,
    belowPt && `padding-bottom:${belowPt}pt`,
  ]).join(';');
  const content = boxes.reduce((html, box) => html + box.html, '');
  return {
    html: `<div class="${direction} ${className}" style="${style}">${content}</div>`,
    heightPt,
    givePt,
  };
}

export const stack = (children: Children, frame: Frame = {}) =>
  framed('stack', children, frame);

export const row = (children: Children, frame: Frame = {}) =>
  framed('row', children, frame);

export const space = (heightPt: number, givePt: number) =>
  stack([], {heightPt, givePt});

/** One line, set smaller if it might outgrow its width. All text is escaped here. */
export function line(
  text: string,
  style: TypeStyle,
  tone: Tone = 'ink',
  widthPt?: number,
): Box {
  const {sizePt, leadingPt} = PRINT_TYPE[style];
  const scale = widthPt ? widthPt / widestPt(text, style) : 1;
  const shrunk =
    scale < 1 ? ` style="font-size:${floor(sizePt * scale, 1)}pt"` : '';
  return {
    html: `<p class="${style} ${tone}"${shrunk}>${escape(text)}</p>`,
    heightPt: leadingPt,
  };
}

export const paragraph = (
  text: string,
  style: TypeStyle,
  tone: Tone,
  widthPt: number,
): Box =>
  stack(breakLines(text, style, widthPt).map(part => line(part, style, tone)));

/** `shapes` are SVG elements, measured in points. */
export const drawing = (
  widthPt: number,
  heightPt: number,
  shapes: string,
): Box => ({
  html: `<svg width="${widthPt}pt" height="${heightPt}pt" viewBox="0 0 ${widthPt} ${heightPt}">${shapes}</svg>`,
  heightPt,
});
