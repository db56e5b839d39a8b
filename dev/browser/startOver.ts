import {deviceStorage} from 'services/device/storage';

export function startOver(address: string) {
  // eslint-disable-next-line no-alert -- this is the browser's page, not the app
  if (confirm('This erases what the preview has stored. Go on?')) {
    sessionStorage.erase = true;
    location.assign(address);
  }
}

/** Left until the next load, because the app still writes as its page closes. */
export async function eraseIfAsked() {
  if (sessionStorage.erase) {
    delete sessionStorage.erase;
    await deviceStorage.removeMany(await deviceStorage.getAllKeys());
  }
}
