import sumBy from 'lodash/sumBy';

import {stack, type Box} from './boxes';

const KEPT_TOGETHER_SHARE = 0.4;

export interface Heading {
  opening: Box;
  /** Stands in for `opening` on later pages. */
  continued: Box;
}

/** Never cut. Its headings, outermost first, are above it on whichever page it lands. */
export interface Block {
  box: Box;
  headings: readonly Heading[];
}

export interface PageRoom {
  firstPt: number;
  laterPt: number;
}

export const blocksUnder = (
  headings: readonly Heading[],
  boxes: readonly Box[],
): Block[] => boxes.map(box => ({box, headings}));

/** Joins boxes into one, unless moving them all would leave too much of a page empty. */
export const keptTogether = (boxes: Box[], room: PageRoom): Box[] =>
  boxes.length > 0 &&
  sumBy(boxes, 'heightPt') <= room.laterPt * KEPT_TOGETHER_SHARE
    ? [stack(boxes)]
    : boxes;

/** Done here because iOS neither repeats headings nor avoids breaks. */
export function paginate(blocks: readonly Block[], room: PageRoom): Box[][] {
  const opened = new Set<Heading>();
  const withHeadings = (
    {box, headings}: Block,
    inForce: readonly Heading[],
  ) => [
    ...headings
      .filter(heading => !inForce.includes(heading))
      .map(heading =>
        opened.has(heading) ? heading.continued : heading.opening,
      ),
    box,
  ];

  let page: Box[] = [];
  const pages = [page];
  let leftPt = room.firstPt;
  blocks.forEach((block, index) => {
    let boxes = withHeadings(block, blocks[index - 1]?.headings ?? []);
    if (index > 0 && sumBy(boxes, 'heightPt') > leftPt) {
      boxes = withHeadings(block, []);
      page = [];
      pages.push(page);
      leftPt = room.laterPt;
    }
    page.push(...boxes);
    leftPt -= sumBy(boxes, 'heightPt');
    block.headings.forEach(heading => opened.add(heading));
  });
  return pages;
}
