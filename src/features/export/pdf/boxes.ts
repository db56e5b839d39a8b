import compact from 'lodash/compact';
import escape from 'lodash/escape';
import floor from 'lodash/floor';
import sumBy from 'lodash/sumBy';

import {PRINT_TYPE} from 'theme/print';

import {breakLines, widestPt, type TypeStyle} from './lineBreaks';

/** Markup whose height is known before any renderer sees it. */
export interface Box {
  html: string;
  heightPt: number;
}

export type Tone = 'ink' | 'muted' | 'deep' | 'warm';

interface Frame {
  className?: string;
  widthPt?: number;
  /** Replaces the height of the content. */
  heightPt?: number;
  abovePt?: number;
  belowPt?: number;
}

type Children = readonly (Box | false | null)[];

function framed(
  direction: 'stack' | 'row',
  boxes: Box[],
  contentPt: number,
  frame: Frame,
): Box {
  const {className = '', widthPt, abovePt = 0, belowPt = 0} = frame;
  const heightPt = abovePt + (frame.heightPt ?? contentPt) + belowPt;
  const style = compact([
    `height:${heightPt}pt`,
    widthPt && `width:${widthPt}pt`,
    abovePt && `padding-top:${abovePt}pt`,
    belowPt && `padding-bottom:${belowPt}pt`,
  ]).join(';');
  const content = boxes.map(box => box.html).join('');
  return {
    html: `<div class="${direction} ${className}" style="${style}">${content}</div>`,
    heightPt,
  };
}

export function stack(children: Children, frame: Frame = {}): Box {
  const boxes = compact(children);
  return framed(
    'stack',
    boxes,
    sumBy(boxes, box => box.heightPt),
    frame,
  );
}

export function row(children: Children, frame: Frame = {}): Box {
  const boxes = compact(children);
  return framed(
    'row',
    boxes,
    Math.max(0, ...boxes.map(box => box.heightPt)),
    frame,
  );
}

/** One line, set smaller if it might outgrow its width. All text is escaped here. */
export function line(
  text: string,
  style: TypeStyle,
  tone: Tone = 'ink',
  widthPt = Infinity,
): Box {
  const {sizePt, leadingPt} = PRINT_TYPE[style];
  const scale = widthPt / widestPt(text, style);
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
