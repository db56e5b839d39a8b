import fs from 'node:fs';

import Papa from 'papaparse';

import {reopenLatest, save, swim} from './support/races';
import {eventually, expectTexts, phones} from './support/suite';

const open = phones();

async function addStudent(phone, firstName, lastName) {
  await phone.press('Add student');
  await phone.fill('First name', firstName);
  await phone.fill('Last name', lastName);
  await phone.press('Save');
}

const setVisibility = (phone, state) =>
  phone.page.evaluate(`
    Object.defineProperty(document, 'visibilityState', {value: '${state}', configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  `);

test('1. general start and individual stop', async () => {
  const phone = await open('/?lanes=4');
  await swim(phone, [{lane: 2, cumulativeMs: [5000]}]);
  await phone.skipAhead(600_000);

  for (const lane of [1, 3, 4]) {
    await expectTexts(phone.id(`lane-${lane}-time`), [
      expect.stringMatching(/^10:/),
    ]);
  }
  expect(await phone.clockOf(2)).toBe('00:05.00');
});

test('2. no duplicate assignment', async () => {
  const phone = await open('/');
  await phone.id('tab-students').tap();
  await addStudent(phone, 'Ana', 'Ruiz');
  await addStudent(phone, 'Ben', 'Cole');
  await phone.id('tab-timer').tap();
  await phone.id('lane-1').getByText('Unassigned').tap();
  await phone.role('radio', /Ana Ruiz/).tap();

  await phone.id('lane-3').getByText('Unassigned').tap();
  await expectTexts(phone.role('radio', /Beginner/), ['Ben Cole\nBeginner']);
});

test('3. lap splits', async () => {
  const phone = await open('/?lanes=1&distance=75');
  await swim(phone, [{lane: 1, cumulativeMs: [15_110, 31_470, 48_020]}]);
  await save(phone);

  await expectTexts(phone.id('split'), [
    '25 m\n00:15.11\n00:15.11',
    '50 m\n00:31.47\n00:16.36',
    '75 m\n00:48.02\n00:16.55',
  ]);
  await expectTexts(phone.id('final-time'), ['00:48.02']);
});

test('4. hide a lane', async () => {
  const phone = await open('/?lanes=4');
  await phone.swipe('lane-4', {dx: -150});
  await phone.id('lane-4').waitFor({state: 'detached'});
  expect(await phone.role('dialog').count()).toBe(0);

  await phone.press('Hidden lanes (1)');
  await expectTexts(phone.id('lane-4-time'), ['00:00.00']);
});

test('5. personal best', async () => {
  const phone = await open('/?lanes=1');
  await phone.id('lane-1').getByText('Unassigned').tap();
  await addStudent(phone, 'Ana', 'Ruiz');
  for (const ms of [40_000, 38_000]) {
    await swim(phone, [{lane: 1, cumulativeMs: [ms]}]);
    await save(phone);
    await phone.press('Back');
  }

  await phone.id('tab-students').tap();
  await phone.id('student-row').tap();
  await expectTexts(phone.id('personal-best'), [
    expect.stringMatching(/^50 m Freestyle\n.*25 m pool\n00:38\.00$/),
  ]);
  await eventually(async () =>
    expect(await phone.id('chart-point').count()).toBe(2),
  );
});

test('6. competition ranking', async () => {
  const phone = await open('/?lanes=3&pro=1');
  await phone.press('Competition', 'radio');
  await phone.fill('Event name', 'Final');
  await phone.id('event-confirm').tap();
  await swim(
    phone,
    [30_000, 28_000, 32_000].map((ms, index) => ({
      lane: index + 1,
      cumulativeMs: [ms],
    })),
  );
  await phone.id('save-session').tap();

  await expectTexts(phone.id('podium-1'), ['Lane 2\n00:28.00\n1']);
  await expectTexts(phone.id('podium-2'), ['Lane 1\n00:30.00\n2']);
  await expectTexts(phone.id('podium-3'), ['Lane 3\n00:32.00\n3']);
});

test('7. paywall gate, and the PDF that follows a purchase', async () => {
  const phone = await open('/?sessions=1&students=6');
  await reopenLatest(phone);
  await phone.id('export-pdf').tap();
  await phone
    .role('dialog', 'Lanetap Pro')
    .getByText('Export is part of Lanetap Pro')
    .waitFor();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press('Purchase'),
  ]);
  expect(download.suggestedFilename()).toMatch(
    /^Lanetap-\d{4}-\d\d-\d\d-time-trial\.pdf$/,
  );
  expect(fs.readFileSync(await download.path(), 'latin1')).toMatch(
    /^%PDF-[^]*Nunito/,
  );
});

test('8. CSV export', async () => {
  const phone = await open('/?lanes=2&students=2&pro=1');
  await swim(phone, [
    {lane: 1, cumulativeMs: [15_000, 31_250]},
    {lane: 2, cumulativeMs: [33_000]},
  ]);
  await save(phone);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.id('export-csv').tap(),
  ]);
  const {data} = Papa.parse(fs.readFileSync(await download.path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    {Student: 'Lucía Fernández', Split: '1', 'Lap (s)': '15.00'},
    {Student: 'Lucía Fernández', Split: '2', 'Lap (s)': '16.25'},
    {Student: 'Noah Bennett', Split: '1', 'Lap (s)': '33.00'},
  ]);
});

test('9. share and import', async () => {
  const sender = await open('/?students=3');
  await sender.id('tab-students').tap();
  await sender.land([await sender.centreOf(sender.id('student-row').first())]);
  await sender.text('1 selected').waitFor();
  await sender.lift();
  await sender.id('student-row').nth(1).tap();
  await sender.id('student-row').nth(2).tap();
  await sender.press('Share');
  await sender.press('Copy link');
  await sender.text('Link copied').waitFor();
  const link = await sender.page.evaluate('navigator.clipboard.readText()');
  expect(link).toMatch(/^lanetap:\/\/import#[\w-]+$/);

  const address = link.replace('lanetap:/', '');
  const receiver = await open(address);
  await receiver.id('import-confirm').tap();
  await receiver.text('3 students imported').waitFor();
  await receiver.text('Sharks').waitFor();
  const students = ['Amara Okafor', 'Lucía Fernández', 'Noah Bennett'].map(
    name => `${name}\nCompetitive`,
  );
  await expectTexts(receiver.id('student-row'), students);

  await receiver.relaunch();
  await receiver.page.goto(address);
  await expectTexts(receiver.text('Duplicate'), Array(3).fill('Duplicate'));
  await receiver.id('import-confirm').tap();
  await receiver.text('0 students imported').waitFor();
  await expectTexts(receiver.id('student-row'), students);
});

test('10. background timing', async () => {
  const phone = await open('/', {viewport: {width: 1200, height: 900}});
  await phone.id('lane-1-start').tap();
  await setVisibility(phone, 'hidden');
  // Deep sleep: the wall clock moves on, and uptime does not.
  await phone.page.evaluate(
    '{const {now} = Date; Date.now = () => now() + 60000; null}',
  );
  await expectTexts(phone.id('notification'), [
    expect.stringMatching(/Lane 1 · 01:\d\d$/),
  ]);

  await setVisibility(phone, 'visible');
  await expectTexts(phone.id('lane-1-time'), [expect.stringMatching(/^01:/)]);
});

test('11. language', async () => {
  const phone = await open('/');
  await phone.press('Settings');
  await phone.press('Español', 'radio');
  await phone.text('Restaurar compras').waitFor();
  await phone.press('Atrás');

  await expectTexts(phone.id('general-start'), ['Salida general']);
  await expectTexts(phone.id(/^tab-/), ['Cronómetro', 'Alumnos', 'Historial']);
});
