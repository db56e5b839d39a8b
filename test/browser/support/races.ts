/** Taps aim at the middle of a hundredth, where the true times lie on average. */
const MID_HUNDREDTH_MS = 5;

/** General Start, then every split of every lane in the order they happened. */
export async function swim(phone, lanes, finishWith = 'stop') {
  const start = phone.now();
  await phone.tapAt('general-start', start);
  const taps = lanes.flatMap(({lane, cumulativeMs}) =>
    cumulativeMs.map(ms => ({
      ms,
      button: `lane-${lane}-${ms === cumulativeMs.at(-1) ? finishWith : 'lap'}`,
    })),
  );
  for (const {button, ms} of taps.sort((a, b) => a.ms - b.ms)) {
    await phone.tapAt(button, start + ms + MID_HUNDREDTH_MS);
  }
}

export async function save(phone, opener = 'save-session') {
  await phone.id(opener).tap();
  await phone.id('save-confirm').tap();
  await phone.id('session-detail').waitFor();
}

export async function reopenLatest(phone) {
  await phone.relaunch();
  await phone.id('tab-history').tap();
  await phone.id('session-row').first().tap();
}

/** Written apart from the app's own formatter, which it checks. */
export const asClock = ms => new Date(ms).toISOString().slice(14, 22);
