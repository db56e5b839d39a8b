import {fromUint8Array} from 'js-base64';

import type {Services} from 'services';
import type {Billing} from 'services/billing';
import {deviceLifecycle} from 'services/device/lifecycle';
import {deviceStorage} from 'services/device/storage';
import type {ExportedFile} from 'services/documents';
import type {DeviceLocale} from 'services/locale';

import {requestPdf} from '../pdf/client';
import {noticeTapListeners, showInTray} from './systemTray';

function browserLocale(): DeviceLocale {
  const tag = navigator.language.replace(/@.*/, '');
  const {language, region = 'US'} = new Intl.Locale(tag).maximize();
  return {
    language: language === 'es' ? 'es' : 'en',
    country: region,
    decimalSeparator: (1.5).toLocaleString(tag).charAt(1),
    uses24HourClock: !Intl.DateTimeFormat(tag, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  };
}

let latestFileUri = '';

function keepFile(
  content: BlobPart,
  name: string,
  mimeType: ExportedFile['mimeType'],
): ExportedFile {
  URL.revokeObjectURL(latestFileUri);
  latestFileUri = URL.createObjectURL(new Blob([content], {type: mimeType}));
  return {uri: latestFileUri, name, mimeType};
}

/** A page's clock restarts on reload, as a phone's does only on reboot; its origin bridges that. */
const sinceBoot = (pageMs: number) => performance.timeOrigin + pageMs;

export const createBrowserServices = (billing: Billing): Services => ({
  billing,
  storage: deviceStorage,
  lifecycle: deviceLifecycle,
  locale: browserLocale(),
  clocks: {
    uptimeMs: () => sinceBoot(performance.now()),
    wallMs: () => Date.now(),
    eventUptimeMs: sinceBoot,
  },
  clipboard: {
    copy: text => navigator.clipboard.writeText(text),
    read: () => navigator.clipboard.readText(),
  },
  documents: {
    async readFont(name) {
      const response = await fetch(
        new URL(`../../src/assets/fonts/${name}.ttf`, import.meta.url),
      );
      return fromUint8Array(new Uint8Array(await response.arrayBuffer()));
    },
    renderPdf: async request =>
      keepFile(
        await requestPdf(request),
        `${request.baseName}.pdf`,
        'application/pdf',
      ),
    writeCsv: async ({text, baseName}) =>
      keepFile(text, `${baseName}.csv`, 'text/csv'),
  },
  feedback: {
    vibrate: cue => showInTray({cue}),
    click() {
      new Audio(
        new URL('../../src/assets/sounds/raw/click.wav', import.meta.url).href,
      )
        .play()
        .catch(() => {});
    },
  },
  links: {
    // Every link loads the page afresh, and the router reads the address itself.
    initial: async () => null,
    onOpen: () => () => {},
    restoreFragment: path => path.replace(/\?.*/, '') + location.hash,
  },
  network: {isOffline: async () => !navigator.onLine},
  notifier: {
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    show: async notice => showInTray({notice}),
    cancel: async () => showInTray({notice: null}),
    onOpen(listener) {
      noticeTapListeners.add(listener);
      return () => noticeTapListeners.delete(listener);
    },
  },
  screenLock: {keepAwake: awake => showInTray({awake})},
  shareSheet: {
    async shareText(text) {
      download(
        `data:text/plain,${encodeURIComponent(text)}`,
        'Lanetap-link.txt',
      );
    },
    shareFile: async ({uri, name}) => download(uri, name),
  },
});

function download(href: string, name: string) {
  Object.assign(document.createElement('a'), {href, download: name}).click();
}
