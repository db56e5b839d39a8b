import axe from 'axe-core';

import {LARGE, sideways, SMALL} from './support/phone';
import {phones} from './support/suite';
import {tour} from './support/tour';

const open = phones();

const SERIOUS_VIOLATIONS = `axe.run({resultTypes: ['violations']}).then(({violations}) =>
  violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => id + ': ' + node.html.slice(0, 200))))`;

const shown = selector =>
  `[...document.querySelectorAll('${selector}')].filter(node => node.checkVisibility())`;

const BAD_TEXT = `${shown('div[dir=auto]')}
  .filter(node => node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight * 1.25 ||
    /\\[missing|undefined|%\\{/.test(node.textContent))
  .map(node => 'clipped or untranslated: ' + node.textContent)`;

const SMALL_TARGETS = `${shown('button, a, input, [role=radio], [role=checkbox], [role=switch]')}
  .filter(node => Math.min(node.offsetWidth, node.offsetHeight) < 44)
  .map(node => 'under 44 px: ' + (node.ariaLabel ?? node.textContent))`;

test.each([
  ['es', 'light', SMALL],
  ['en', 'dark', sideways(LARGE)],
])(
  'in %s, %s, at %j, every screen is whole, accessible and private',
  async (language, theme, viewport) => {
    const phone = await open(`/?demo=1&lang=${language}&theme=${theme}`, {
      viewport,
      locale: 'es-ES',
    });
    await phone.page.addInitScript(axe.source);
    await phone.page.evaluate(axe.source);
    const faults = [];

    await tour(phone, language, async screen => {
      for (const check of [SERIOUS_VIOLATIONS, BAD_TEXT, SMALL_TARGETS]) {
        faults.push(
          ...(await phone.page.evaluate(check)).map(
            fault => `${screen}: ${fault}`,
          ),
        );
      }
    });

    expect(faults).toEqual([]);
    expect(phone.requests).not.toHaveLength(0);
    expect(
      phone.requests.filter(url => !url.startsWith(process.env.PREVIEW_URL)),
    ).toEqual([]);
  },
);
