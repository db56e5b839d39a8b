import {HEATS} from '../fixtures/heats';
import {asClock, reopenLatest, save, swim} from './support/races';
import {expectTexts, phones} from './support/suite';

const open = phones();

const {medleyRelay, ...INDIVIDUAL} = HEATS;

async function openHeat({lanes, stroke, distanceM, poolLengthM}, extra) {
  const phone = await open(
    `/?lanes=${lanes.length}&pool=${poolLengthM}&stroke=${stroke}&distance=${distanceM}&students=40&${extra}`,
  );
  for (const {lane} of lanes.filter(
    ({cumulativeMs}) => cumulativeMs.length === 0,
  )) {
    await phone.swipe(`lane-${lane}`, {dx: -150});
    await phone.id('hidden-lanes').waitFor();
  }
  return {
    phone,
    swimmers: lanes.filter(({cumulativeMs}) => cumulativeMs.length > 0),
  };
}

async function expectOfficialPlaces(phone, swimmers) {
  for (const {lane, officialPlace} of swimmers) {
    await expectTexts(phone.id(`swim-${lane}-1`).getByTestId('place'), [
      String(officialPlace),
    ]);
  }
}

describe.each(Object.entries(INDIVIDUAL))('%s', (_, heat) => {
  test('gives every official split after a save and a reload', async () => {
    const {phone, swimmers} = await openHeat(heat, '');
    await swim(phone, swimmers);
    await save(phone);
    await reopenLatest(phone);

    for (const {lane, cumulativeMs} of swimmers) {
      const card = phone.id(`swim-${lane}-1`);
      const splits = cumulativeMs.map(
        (ms, index) =>
          `${50 * (index + 1)} m\n${asClock(ms)}\n${asClock(ms - (cumulativeMs[index - 1] ?? 0))}`,
      );
      await expectTexts(card.getByTestId('final-time'), [
        asClock(cumulativeMs.at(-1)),
      ]);
      await expectTexts(
        card.getByTestId('split'),
        splits.length > 1 ? splits : [],
      );
    }
  });

  test('gives the official places as a competition', async () => {
    const {phone, swimmers} = await openHeat(heat, 'event=individual&pro=1');
    await swim(
      phone,
      swimmers.map(({lane, cumulativeMs}) => ({
        lane,
        cumulativeMs: cumulativeMs.slice(-1),
      })),
    );
    await phone.id('save-session').tap();
    await expectOfficialPlaces(phone, swimmers);
    await save(phone, 'results-save');
    await expectOfficialPlaces(phone, swimmers);
  });
});

test('the medley relay gives the official places and each leg, from Lap alone', async () => {
  const {phone, swimmers} = await openHeat(medleyRelay, 'event=relay&pro=1');
  const exchanges = swimmers.map(({lane, cumulativeMs}) => ({
    lane,
    cumulativeMs: cumulativeMs.filter((_, index) => index % 2 === 1),
  }));
  await swim(phone, exchanges, 'lap');
  await phone.tapAt('lane-1-lap', phone.now() + 2000);
  await phone.id('save-session').tap();
  await save(phone, 'results-save');
  await reopenLatest(phone);

  await expectOfficialPlaces(phone, swimmers);
  await expectTexts(phone.id('swim-1-1').getByTestId('leg'), [
    'Lucía Fernández\nLeg 1 · Backstroke\n00:53.94\n00:53.94',
    'Noah Bennett\nLeg 2 · Breaststroke\n00:59.32\n01:53.26',
    'Amara Okafor\nLeg 3 · Butterfly\n00:51.03\n02:44.29',
    'Mateo Ruiz\nLeg 4 · Freestyle\n00:48.34\n03:32.63',
  ]);
});

test('8 × 100 on six lanes, with a wrong Stop undone and a reload, saves as one session', async () => {
  const phone = await open('/?students=6&distance=100');
  const lanes = [1, 2, 3, 4, 5, 6];
  const repeats = [1, 2, 3, 4, 5, 6, 7, 8];
  const timeOf = (lane, repeat) => 70_000 + lane * 1000 + repeat * 100;

  for (const repeat of repeats) {
    const start = phone.now() + 20_000;
    await phone.tapAt('general-start', start);
    for (const lane of lanes) {
      await phone.tapAt(`lane-${lane}-lap`, start + 35_005 + lane * 100);
    }
    if (repeat === 4) {
      await phone.tapAt('lane-3-stop', start + 40_000);
      await phone.relaunch();
      await phone.press('Undo stop, lane 3');
    }
    for (const lane of lanes) {
      await phone.tapAt(`lane-${lane}-stop`, start + timeOf(lane, repeat) + 5);
    }
    await phone.id('next-repeat').tap();
  }
  await save(phone);
  await reopenLatest(phone);

  for (const lane of lanes) {
    for (const repeat of repeats) {
      const time = phone.id(`swim-${lane}-${repeat}`).getByTestId('final-time');
      await time.scrollIntoViewIfNeeded();
      await expectTexts(time, [asClock(timeOf(lane, repeat))]);
    }
    await expectTexts(phone.id(`set-${lane}`).getByTestId(/best|average/), [
      asClock(timeOf(lane, 1)),
      asClock(timeOf(lane, 4.5)),
    ]);
  }
  await phone.press('Back');
  await expectTexts(phone.id('session-row'), [
    expect.stringContaining('48 swims'),
  ]);
});

test('a swim is unchanged by summer time, a new time zone and a reload', async () => {
  const phone = await open('/?lanes=1');
  const moveTo = timezoneId =>
    phone.cdp.send('Emulation.setTimezoneOverride', {timezoneId});
  await moveTo('Europe/Madrid');
  const justBeforeSummerTime = Date.UTC(2027, 2, 28, 0, 59, 30);
  await phone.tapAt('general-start', justBeforeSummerTime);
  await phone.tapAt('lane-1-lap', justBeforeSummerTime + 45_005);
  await moveTo('Pacific/Auckland');
  await phone.relaunch();
  await phone.tapAt('lane-1-stop', justBeforeSummerTime + 92_005);
  await expectTexts(phone.id('lane-1-laps'), ['01:32.00\n#2 47.00 · 45.00']);
});
