import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Modal, Platform} from 'react-native';

import {buildLink, readLink} from 'features/sharing';

import {aStudent} from '../fixtures/builders';
import {fakeDevice} from '../support/fakeDevice';
import {
  dontSee,
  openApp,
  openSession,
  press,
  pressId,
  relaunch,
  save,
  see,
  tap,
  textsOf,
  type,
  wait,
} from './support';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const LINK = buildLink([aStudent({firstName: 'Eva', lastName: 'Peña'})], []);

async function openStudents(scene) {
  const device = await openApp(scene);
  await pressId('tab-students');
  return device;
}

test('the form shows errors beside the field, keeps what was typed, and asks before dropping it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openStudents();
  see('No students yet');
  await press('Add student');
  type('First name', 'a'.repeat(41));
  await press('Save');
  see('Too long: the limit is 40 characters.');
  see('This can’t be empty.');

  // Android's back button.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await press('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue(
    'a'.repeat(41),
  );

  type('First name', ' Íñigo ');
  type('Last name', 'Sanz');
  await press('Advanced', 'radio');
  await press('Save');
  await relaunch();
  await pressId('tab-students');
  expect(textsOf('student-row')).toEqual(['Íñigo Sanz Advanced']);
});

test('search ignores accents, and the level filter narrows it', async () => {
  await openStudents('students=12');
  type('Search students', 'IA');
  expect(textsOf('student-row')).toEqual([
    'Sofía Muñoz Advanced',
    'Lucía Fernández Competitive',
  ]);
  await press('Advanced', 'radio');
  expect(textsOf('student-row')).toEqual(['Sofía Muñoz Advanced']);
});

test('a profile opens its swims’ sessions, and an edit shows in them', async () => {
  await openStudents('students=6&sessions=1');
  await pressId('student-row');
  await press('Edit student');
  type('Last name', 'Obi');
  await press('Save');
  await pressId('past-swim');
  expect(screen.getByTestId('session-detail')).toHaveTextContent(
    /Time trial.*Amara Obi/,
  );
});

test('a profile with swims in two pool lengths filters by length', async () => {
  await openStudents('demo=1');
  await pressId('student-row');
  const lengths = () =>
    new Set(
      textsOf('personal-best').map(text => text.match(/(\d+) m pool/)[1]),
    );
  expect(lengths()).toEqual(new Set(['25', '50']));
  await press('50 m pool', 'radio');
  expect(lengths()).toEqual(new Set(['50']));
});

describe('deleting a student', () => {
  async function deleteAmara() {
    await pressId('tab-students');
    await pressId('student-row');
    await press('Delete student');
    see(/Amara Okafor.*swims stay/);
    await pressId('confirm');
  }

  test('keeps their swims and frees their lane', async () => {
    await openApp('students=6&sessions=1');
    await deleteAmara();
    await pressId('tab-timer');
    expect(textsOf('lane-3-setup')[0]).toContain('Unassigned');
    await openSession();
    expect(textsOf('swim-3-1')[0]).toMatch(/^Deleted student/);
  });

  test('keeps a swim under way, and frees the lane once it is saved', async () => {
    await openApp('students=6');
    await tap('lane-3-start');
    await deleteAmara();
    await pressId('tab-timer');
    await tap('lane-3-stop');
    await save();
    see('Deleted student');
    await press('Back');
    expect(textsOf('lane-3-setup')[0]).toContain('Unassigned');
  });
});

describe('groups', () => {
  beforeEach(async () => {
    await openStudents('students=7');
    await press('Settings');
    await press('Groups');
    await press(/Dolphins/);
  });

  test('need a name of their own and a hex colour', async () => {
    type('Name', ' sharks ');
    type('Hex colour', 'bluish');
    await press('Save');
    see('Another group already has this name.');
    see(/Enter a hex colour/);

    type('Name', 'Orcas');
    type('Hex colour', 'DC2626');
    await press('Save');
    await press(/Orcas/);
    expect(screen.getByRole('radio', {name: 'Red'})).toBeChecked();
  });

  test('leave their students behind when deleted', async () => {
    await press('Delete group');
    await pressId('confirm');
    await press('Back');
    await press('Back');
    dontSee('Dolphins');
    see('No group');
    expect(textsOf('student-row')).toHaveLength(7);
  });
});

describe('sharing', () => {
  test('a long press selects, and the share sheet gets a link to the selection', async () => {
    const {shareSheet} = await openStudents('students=3');
    fireEvent(screen.getAllByTestId('student-row')[0], 'longPress');
    await pressId('student-row', 2);
    await press('Share');
    see(/The link itself holds their names/);
    await press('Share link');
    expect(
      readLink(shareSheet.shareText.mock.lastCall[0]).map(
        ({firstName}) => firstName,
      ),
    ).toEqual(['Noah', 'Amara']);
  });

  test('selecting over 100 names the limit', async () => {
    await openStudents('students=101');
    await press('Select students to share');
    await press('Select all shown');
    see(/A link holds up to 100 students/);
  });

  test('Android’s back button leaves multi-select', async () => {
    await openStudents('students=3');
    jest.replaceProperty(Platform, 'OS', 'android');
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await press('Select students to share');
    see('0 selected');
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    dontSee('0 selected');
  });
});

describe('importing', () => {
  async function expectEvaImported() {
    await pressId('import-confirm');
    see('1 student imported');
    expect(textsOf('student-row')).toEqual(['Eva Peña Intermediate']);
  }

  test('from a cold start', async () => {
    const device = await fakeDevice();
    device.links.initial.mockResolvedValue(LINK);
    await openApp(device);
    await expectEvaImported();
  });

  test('from a warm start leaves the lanes running', async () => {
    const device = await openApp();
    await tap('lane-1-start');
    act(() => device.openLink(LINK));
    await wait();
    await expectEvaImported();
    await pressId('running-bar');
    await tap('lane-1-stop', 30_000);
    expect(textsOf('lane-1-time')).toEqual(['00:30.00']);
  });

  test('by pasting a message, after a cut-off one is refused', async () => {
    await openStudents();
    await press('Paste link');
    type(/The link/, LINK.slice(0, -9));
    await press('Preview students');
    see('This link is invalid');
    type(/The link/, `My lane: ${LINK}\nBye`);
    await press('Preview students');
    await expectEvaImported();
  });

  test('an invalid link changes nothing', async () => {
    const device = await openApp('students=3');
    device.disk.writes.length = 0;
    act(() => device.openLink(LINK.slice(0, -9)));
    await wait();
    see('This link is invalid');
    expect(device.disk.writes).toEqual([]);
  });
});

test('on iOS a sheet over a sheet uses no native modal, which would freeze on closing', async () => {
  await openApp();
  await pressId('lane-1-setup');
  await press('Add student');
  see('First name');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});
