import {act, screen} from '@testing-library/react-native';

import {HOUR} from '../support/fakeClocks';
import {
  dontSee,
  openApp,
  openSession,
  press,
  pressId,
  relaunch,
  see,
  tap,
  wait,
} from './support';

jest.useFakeTimers();

const WEEK = 7 * 24 * HOUR;
const UNAVAILABLE = 'Store unavailable, try later';

const forever = () => new Promise(() => {});

test('a purchase goes on to the action that opened the paywall', async () => {
  await openApp();
  await press('Competition', 'radio');
  see('Competition mode is part of Lanetap Pro');
  see('€29.99');
  await press('Purchase');
  see('Event name');
});

test.each([
  [
    'offline',
    device => device.network.isOffline.mockResolvedValue(true),
    UNAVAILABLE,
  ],
  ['failing', device => device.billing.configure({mode: 'fail'}), UNAVAILABLE],
  [
    'hanging',
    device =>
      jest.spyOn(device.billing, 'purchase').mockImplementation(forever),
    UNAVAILABLE,
  ],
  [
    'cancelled',
    device => device.billing.configure({mode: 'cancel'}),
    /Purchase cancelled/,
  ],
  [
    'refused',
    device => device.billing.configure({mode: 'refuse'}),
    /refused the purchase/,
  ],
])(
  'a purchase that is %s ends in a message and changes nothing',
  async (_, misbehave, message) => {
    const device = await openApp('sessions=1');
    await openSession();
    await pressId('export-csv');
    await misbehave(device);
    device.disk.writes.length = 0;
    await press('Purchase');
    await wait(180_000);

    see(message);
    expect(device.disk.writes).toEqual([]);
    expect(device.documents.writeCsv).not.toHaveBeenCalled();
  },
);

test('with no store at all, the paywall and Restore say so', async () => {
  await openApp('', {billing: undefined});
  await press('Competition', 'radio');
  see(UNAVAILABLE);
  await press('Close');
  await press('Settings');
  await press('Restore purchases');
  see(UNAVAILABLE);
});

test('Restore finds an earlier purchase, or says there is none', async () => {
  const {billing} = await openApp();
  await press('Competition', 'radio');
  await press('Restore');
  see('There is no purchase to restore.');
  await billing.configure({isPro: true});
  await press('Restore');
  see('Event name');
});

describe('while the store can’t be asked', () => {
  test.each([
    [WEEK, 'Event name'],
    [WEEK + 1000, 'Lanetap Pro'],
    [-WEEK - 1000, 'Lanetap Pro'],
  ])(
    '%i ms after its last answer, Competition opens "%s"',
    async (ms, heading) => {
      const {clocks} = await openApp('pro=1&billing=fail');
      clocks.moveWallOnly(ms);
      await press('Competition', 'radio');
      see(heading);
    },
  );

  test('a race that has begun can be saved after the week is up, and then training returns', async () => {
    const {clocks} = await openApp('pro=1&billing=fail&event=individual');
    await tap('general-start');
    await tap('general-stop');
    clocks.pass(WEEK);
    await relaunch();
    await pressId('save-session');
    await pressId('results-save');
    await pressId('save-confirm');
    await press('Back');
    expect(screen.getByRole('radio', {name: 'Training'})).toBeChecked();
  });
});

test('a subscription that has ended locks the export on the next return', async () => {
  const device = await openApp('pro=1&sessions=1');
  await device.billing.configure({isPro: false});
  act(() => device.setForeground(true));
  await openSession();
  await pressId('export-pdf');
  see('Export is part of Lanetap Pro');
});

describe('an export', () => {
  let documents, shareSheet, setForeground;

  beforeEach(async () => {
    ({documents, shareSheet, setForeground} = await openApp(
      'pro=1&sessions=1&students=6',
    ));
    await openSession();
  });

  async function expectRetryToShare() {
    await press('Try again');
    dontSee('Try again');
    expect(shareSheet.shareFile.mock.calls).toEqual([
      [
        expect.objectContaining({
          name: expect.stringMatching(/^Lanetap-2027-01-0\d-time-trial\.pdf$/),
        }),
      ],
    ]);
  }

  test('that fails names the cause and can be tried again', async () => {
    documents.renderPdf.mockRejectedValueOnce(new Error('No space left'));
    await pressId('export-pdf');
    see('The export failed: No space left');
    await expectRetryToShare();
  });

  test('whose share target never answers ends on returning to the app', async () => {
    shareSheet.shareFile.mockImplementationOnce(forever);
    await pressId('export-csv');
    act(() => setForeground(true));
    await wait();
    expect(screen.getByTestId('export-csv')).toBeEnabled();
  });

  test('that hangs shows progress, holds back a second, and times out', async () => {
    documents.renderPdf.mockImplementationOnce(forever);
    await pressId('export-pdf');
    expect(screen.getByTestId('export-pdf')).toBeBusy();
    expect(screen.getByTestId('export-csv')).toBeDisabled();
    await wait(60_000);
    see(/took too long/);
    await expectRetryToShare();
  });
});
