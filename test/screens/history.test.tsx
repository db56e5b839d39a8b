import {screen} from '@testing-library/react-native';

import {
  dontSee,
  openApp,
  openSession,
  press,
  pressId,
  relaunch,
  see,
  tap,
  textsOf,
  type,
} from './support';

jest.useFakeTimers();

test('an empty history says so', async () => {
  await openApp();
  await pressId('tab-history');
  see('No sessions saved');
});

test('history is newest first, and filters by type and pool', async () => {
  await openApp('demo=1&sessions=9');
  await pressId('tab-history');
  expect(textsOf('session-row')[0]).toMatch(/^Time trial/);
  await press('Competition', 'radio');
  expect(textsOf('session-row')).toEqual([
    expect.stringMatching(/^Club night.*Riverside/s),
    expect.stringMatching(/^Club night.*City Aquatics/s),
  ]);
  await press('City Aquatics', 'radio');
  expect(textsOf('session-row')).toHaveLength(1);
  await press('Training', 'radio');
  see('No sessions match');
});

test('a session’s text and a swim’s details can be corrected, for good, but not its time', async () => {
  await openApp('sessions=1&students=7');
  await openSession();
  const times = textsOf('final-time');
  await press('Edit title and notes');
  type('Title', 'Monday');
  type('Notes', 'Cold water');
  await press('Save');

  await press('Correct swim, lane 1');
  await press(/Lucía Fernández/);
  expect(screen.queryByRole('radio', {name: /Noah/})).toBeNull();
  await press(/Sofía Muñoz/, 'radio');
  for (const option of ['Butterfly', '200', 'DQ']) {
    await press(option, 'radio');
  }
  await press('Save');

  await relaunch();
  await openSession();
  see('Monday');
  see('Cold water');
  expect(textsOf('swim-1-1')[0]).toMatch(
    /^DQ Sofía Muñoz Lane 1 · 200 m Butterfly/,
  );
  expect(textsOf('final-time')).toEqual(times);
});

test('deleting a session asks first, and takes its swims off the profiles', async () => {
  await openApp('sessions=1&students=6');
  await openSession();
  await press('Delete session');
  see(/“Time trial”.*6 swims/);
  await pressId('confirm');
  see('No sessions saved');

  await relaunch();
  await pressId('tab-students');
  await pressId('student-row');
  see('No swims yet');
});

describe('a competition', () => {
  test('has a podium for two finishers, and is ranked again when a status is corrected', async () => {
    await openApp('lanes=3&event=individual&pro=1');
    await tap('general-start');
    for (const lane of [2, 1, 3]) {
      await tap(`lane-${lane}-stop`, 10_000);
    }
    await pressId('save-session');
    await press('DQ: Disqualified, lane 2', 'checkbox');
    expect(textsOf(/^podium/)).toEqual([
      'Lane 3 00:30.00 2',
      'Lane 1 00:20.00 1',
    ]);

    await pressId('results-save');
    await pressId('save-confirm');
    await press('Correct swim, lane 2');
    await press('Finished', 'radio');
    await press('Save');
    expect(textsOf('podium-1')).toEqual(['Lane 2 00:10.00 1']);
    expect(textsOf('place')).toEqual(['1', '2', '3']);
    await press('Back');
    see('General Start');
  });

  test('needs four different swimmers in a relay lane, and shows who is in the water', async () => {
    await openApp('lanes=1&students=4&pro=1');
    await press('Competition', 'radio');
    type('Event name', 'Medley relay');
    await press('Relay', 'radio');
    await press('Medley', 'radio');
    see('4 × 50 m');
    for (const [index, name] of ['Noah', 'Lucía', 'Mateo', 'Amara'].entries()) {
      await press(new RegExp(`Leg ${index + 1}`));
      expect(screen.getAllByRole('radio', {name: /Competitive/})).toHaveLength(
        4 - index,
      );
      await press(new RegExp(name), 'radio');
      await pressId('event-confirm');
      (index < 3 ? see : dontSee)(/Choose all four swimmers/);
    }

    await tap('general-start');
    await tap('lane-1-lap');
    await tap('lane-1-lap');
    expect(textsOf('lane-1-setup')).toEqual(['1 Mateo Ruiz 3/4 Fly']);
  });

  test('asks before its set-up is thrown away', async () => {
    await openApp('pro=1');
    await press('Competition', 'radio');
    type('Event name', 'Final');
    await press('Back');
    await press('Discard');
    expect(screen.getByRole('radio', {name: 'Training'})).toBeChecked();
  });
});
