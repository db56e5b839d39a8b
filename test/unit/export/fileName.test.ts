import fc from 'fast-check';

import {exportBaseName} from 'features/export/fileName';

import {aSource, raceOf, SPAIN} from '../../fixtures/exportSources';
import {HEATS} from '../../fixtures/heats';

test.each([
  ['Morning set', '-morning-set'],
  ['¡Mañana, técnica!', '-manana-tecnica'],
  ['20×50 on 1:00', '-20x50-on-1-00'],
  ['Kick/pull', '-kick-pull'],
  ['../../notes.pdf', '-notes-pdf'],
  ['Утро', '-utro'],
  ['🏊‍♀️', ''],
  ['7 January 2027', '-training'],
  ['7 de enero de 2027', '-training'],
  ['', '-training'],
])('names the title "%s"', (title, ending) => {
  expect(exportBaseName(aSource({title}))).toBe(`Lanetap-2027-01-07${ending}`);
});

test('an untitled competition goes by its event', () => {
  const source = aSource({...raceOf(HEATS.free50), title: '7 January 2027'});
  expect(exportBaseName(source)).toBe('Lanetap-2027-01-07-open-final');
});

test("spells symbols out in the app's language", () => {
  const source = aSource({title: 'Pies & brazos'}, {locale: SPAIN});
  expect(exportBaseName(source)).toBe('Lanetap-2027-01-07-pies-y-brazos');
});

test.each([0, 23])('uses the local day at hour %i', hour => {
  const startedAt = new Date(2027, 2, 9, hour, 30).toISOString();
  expect(exportBaseName(aSource({startedAt}))).toContain('2027-03-09');
});

test('is short plain ASCII whatever the title', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 80, size: 'max'}),
      title => {
        const name = exportBaseName(aSource({title}));
        expect(name).toMatch(/^Lanetap-2027-01-07(-[a-z0-9]+)*$/);
        expect(name.length).toBeLessThan(100);
      },
    ),
    {seed: 7, examples: [['₹'.repeat(80)]]},
  );
});
