import sortBy from 'lodash/sortBy';

import {sessionPdf} from 'features/export/pdf';

import {renderPdf} from '../../dev/pdf/render';
import {AWKWARD_TEXT, DOCUMENTS, eightLanesOf200} from '../fixtures/documents';
import {
  aSet,
  aSource,
  BRITAIN,
  MEXICO,
  NO_FONTS,
  SPAIN,
  USA,
} from '../fixtures/exportSources';
import {HEATS} from '../fixtures/heats';
import {NUNITO} from './nunito';
import {readPdf, unspaced} from './readPdf';
import {sharedChromium} from './sharedChromium';

const browser = sharedChromium();

const print = (source, fontData = NUNITO) =>
  renderPdf(browser(), sessionPdf(source, fontData));
const pagesOf = async (source, fontData?) =>
  readPdf(await print(source, fontData));
const textOf = async source =>
  (await pagesOf(source)).map(page => page.text).join('');

// Apart from the app's own formatting, so that a slip there shows here.
const clock = ms => new Date(ms).toISOString().slice(14, 22);
const lap = ms => clock(ms).slice(ms < 60_000 ? 3 : 1);

test('the 1500 m final has every published split, in the official order', async () => {
  const text = await textOf(DOCUMENTS.free1500);
  const swims = sortBy(HEATS.free1500.lanes, 'officialPlace').map(
    ({cumulativeMs}) =>
      unspaced(
        ...cumulativeMs.flatMap((ms, index) => [
          `${50 * (index + 1)} m`,
          clock(ms),
          lap(ms - (cumulativeMs[index - 1] ?? 0)),
        ]),
      ),
  );
  swims.forEach(splits => expect(text).toContain(splits));
  expect(sortBy(swims, splits => text.indexOf(splits))).toEqual(swims);
  expect(text).toContain(
    unspaced('2 3 Amara Okafor 14:36.70 +3.90 58.44 Finished'),
  );
});

test('the medley relay has every place, swimmer, exchange and leg', async () => {
  const {session, students} = DOCUMENTS.relay;
  const text = await textOf(DOCUMENTS.relay);
  for (const {lane, cumulativeMs, officialPlace} of HEATS.medleyRelay.lanes) {
    const legs = [
      'Backstroke',
      'Breaststroke',
      'Butterfly',
      'Freestyle',
    ].flatMap((stroke, leg) => {
      const {firstName, lastName} = students.get(
        session.swims[lane - 1].team[leg],
      );
      const ms = cumulativeMs[2 * leg + 1];
      return [
        `${100 * (leg + 1)} m · ${stroke}`,
        firstName,
        lastName,
        clock(ms),
        lap(ms - (cumulativeMs[2 * leg - 1] ?? 0)),
      ];
    });
    expect(text).toContain(
      unspaced(
        officialPlace,
        lane,
        `Lane ${lane} team`,
        clock(cumulativeMs[7]),
      ),
    );
    expect(text).toContain(unspaced(...legs));
  }
});

test.each([
  ['twelve lanes of 60 splits', {lanes: 12, lengths: 60}, BRITAIN, NUNITO],
  ['twelve lanes of 200 splits', {lanes: 12, lengths: 200}, USA, NO_FONTS],
  ['20 × 50 on eight lanes', {repeats: 20}, USA, NUNITO],
])(
  'every page of %s is branded, titled and rightly numbered',
  async (_, set, locale, fontData) => {
    const pages = await pagesOf(
      aSource({swims: aSet(set)}, {locale}),
      fontData,
    );
    expect(pages.length).toBeGreaterThan(1);
    pages.forEach(({text}, index) => {
      for (const words of [
        'Lanetap',
        'Morning set',
        'hand-timed',
        `Page ${index + 1} of ${pages.length}`,
      ]) {
        expect(text).toContain(unspaced(words));
      }
      expect(text).toMatch(/\d\d:\d\d\.\d\d/);
    });
  },
);

test.each([
  ['A4 in training', BRITAIN, false, [595, 842]],
  ['A4 with a podium', SPAIN, true, [595, 842]],
  ['Letter in training', MEXICO, false, [612, 792]],
  ['Letter with a podium', USA, true, [612, 792]],
])(
  'eight lanes of 200 m fit one sheet of %s',
  async (_, locale, asRace, size) => {
    const pages = await pagesOf(eightLanesOf200(locale, asRace));
    expect(pages.map(page => page.size)).toEqual([size]);
  },
);

test('awkward text is printed as it was typed, in Spanish', async () => {
  const text = await textOf(DOCUMENTS.awkward);
  const {title, pool, notes, names} = AWKWARD_TEXT;
  const labels = [
    'Sin asignar',
    'Alumno eliminado',
    'cronometraje manual',
    'Página 1 de 2',
  ];
  // Emoji are left out, since the computer may have no font for them.
  const typed = [title, pool, notes, ...names.flat()].flatMap(whole =>
    whole.split(/[^\s -ÿ]+/),
  );
  for (const words of [...typed, ...labels]) {
    expect(text).toContain(unspaced(words));
  }
});

test('all three weights of Nunito are embedded, and no other font is needed', async () => {
  const pdf = (await print(DOCUMENTS.untidySet)).toString('latin1');
  const embedded = [...pdf.matchAll(/\/FontName \/\w+\+([\w-]+)/g)].map(
    ([, name]) => name,
  );
  expect(new Set(embedded)).toEqual(
    new Set(['Nunito-Medium', 'Nunito-Bold', 'Nunito-Black']),
  );
});
