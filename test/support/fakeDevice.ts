import {seedScene} from '../../dev/demo/scene';
import {createLocalBilling} from '../../dev/localBilling';
import {fakeClocks} from './fakeClocks';
import {fakeDisk} from './fakeDisk';

function emitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    clear: () => listeners.clear(),
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const aFile = (name, mimeType) => ({uri: `file:///${name}`, name, mimeType});

/** A phone made of stand-ins. `scene` takes the preview's query parameters. */
export async function fakeDevice(scene = '', locale = {}) {
  const clocks = fakeClocks();
  const disk = fakeDisk();
  const billing = createLocalBilling(fakeDisk().mount());
  const [presence, links, noticeTaps] = [emitter(), emitter(), emitter()];
  let launchCount = 0;

  jest.setSystemTime(clocks.wallMs());
  await seedScene(
    disk.mount(),
    billing,
    Object.fromEntries(new URLSearchParams(scene)),
  );

  const services = {
    billing,
    clocks,
    locale: {
      language: 'en',
      country: 'GB',
      decimalSeparator: '.',
      uses24HourClock: true,
      ...locale,
    },
    lifecycle: {isInForeground: () => true, onChange: presence.on},
    links: {initial: jest.fn(async () => null), onOpen: links.on},
    network: {isOffline: jest.fn(async () => false)},
    notifier: {
      permission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      show: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
      onOpen: noticeTaps.on,
    },
    feedback: {vibrate: jest.fn(), click: jest.fn()},
    screenLock: {keepAwake: jest.fn()},
    clipboard: {copy: jest.fn(async () => {}), read: jest.fn(async () => '')},
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    documents: {
      readFont: async () => '',
      renderPdf: jest.fn(async ({baseName}) =>
        aFile(`${baseName}.pdf`, 'application/pdf'),
      ),
      writeCsv: jest.fn(async ({baseName}) =>
        aFile(`${baseName}.csv`, 'text/csv'),
      ),
    },
  };

  function kill() {
    launchCount++;
    presence.clear();
    jest.clearAllTimers();
  }

  return {
    ...services,
    disk,
    kill,
    setForeground: presence.emit,
    openLink: links.emit,
    tapNotification: noticeTaps.emit,
    /** Kills the running app, if any, and gives the services of the next launch. */
    boot(overrides = {}) {
      kill();
      const launch = launchCount;
      return {
        ...services,
        storage: disk.mount(() => launchCount === launch),
        ...overrides,
      };
    },
  };
}
