import type {Translate} from 'i18n';

import {line, row, space, stack, type Box} from './boxes';
import type {Heading} from './paginate';

/** `draw` is given what to add to its title: nothing at first, then "(continued)". */
export const repeatedHeading = (
  t: Translate,
  draw: (suffix: string) => Box,
): Heading => ({
  opening: draw(''),
  continued: draw(` (${t('document.continued')})`),
});

interface Section {
  title: string;
  /** How to read the section, in small print. */
  hint?: string;
  columnHeads?: Box;
}

export const sectionHeading = (
  t: Translate,
  {title, hint = '', columnHeads}: Section,
) =>
  repeatedHeading(t, suffix =>
    stack(
      [
        space(10.5, 9),
        row(
          [
            line(title + suffix, 'heading', 'deep'),
            line(hint, 'label', 'muted'),
          ],
          {className: 'spread baseline'},
        ),
        space(1.5, 1.5),
        columnHeads ?? null,
      ],
      {className: 'underlined'},
    ),
  );
