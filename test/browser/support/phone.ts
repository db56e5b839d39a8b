/** Runs in the page: shifts both system clocks alike, by a skew that survives a reload. */
const SKEWABLE_CLOCKS = `{
  const {timeOrigin} = performance;
  const {now} = Date;
  window.skewMs = Number(localStorage.skewMs ?? 0);
  Object.defineProperty(performance, 'timeOrigin', {get: () => timeOrigin + skewMs});
  Date.now = () => now() + skewMs;
}`;

export const SMALL = {width: 360, height: 640};
export const LARGE = {width: 390, height: 844};
export const TABLET = {width: 820, height: 1180};
export const sideways = ({width, height}) => ({width: height, height: width});

/** A new browser profile with the app open in it, worked by real touch events. */
export async function openPhone(browser, address, options = {}) {
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: LARGE,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  await context.addInitScript(SKEWABLE_CLOCKS);
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  const errors = [];
  const requests = [];
  page.on('pageerror', error => errors.push(error.message));
  context.on('request', request => requests.push(request.url()));
  await page.goto(address);

  let skewMs = 0;
  const visible = locator => locator.filter({visible: true});
  const id = testID => visible(page.getByTestId(testID));

  async function centreOf(target) {
    const {x, y, width, height} = await (
      typeof target === 'string' ? id(target) : target
    ).boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  }

  const touch = (type, points, realMs) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, index) => ({id: index, ...point})),
      timestamp: realMs && realMs / 1000,
    });
  const land = (points, realMs) => touch('touchStart', points, realMs);
  const lift = () => touch('touchEnd', []);

  async function setSkew(ms) {
    skewMs = ms;
    await page.evaluate(`localStorage.skewMs = skewMs = ${ms}`);
  }

  /** Lands a finger at exactly this instant, however long the test takes. */
  async function landAt(target, instantMs) {
    const point = await centreOf(target);
    const realMs = Date.now();
    await setSkew(instantMs - realMs);
    await land([point], realMs);
  }

  /** The read queues behind any write that the app has already begun. */
  const stored = key =>
    page.evaluate(`new Promise(done => {
      indexedDB.open('lanetap').onsuccess = ({target: {result: db}}) => {
        const [name] = db.objectStoreNames;
        db.transaction(name).objectStore(name).get('${key}').onsuccess = ({target}) => done(target.result);
        db.close();
      };
    })`);

  async function slide(from, {dx = 0, dy = 0}, steps = 12) {
    for (let step = 1; step <= steps; step++) {
      await touch('touchMove', [
        {x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps},
      ]);
    }
  }

  return {
    page,
    cdp,
    errors,
    requests,
    id,
    text: words => visible(page.getByText(words, {exact: true})),
    role: (role, name) => visible(page.getByRole(role, {name, exact: true})),
    press: (name, role = 'button') =>
      visible(page.getByRole(role, {name, exact: true}))
        .last()
        .tap(),
    fill: (label, text) =>
      page.getByRole('textbox', {name: label, exact: true}).fill(text),
    clockOf: lane => id(`lane-${lane}-time`).innerText(),
    centreOf,
    touch,
    land,
    lift,
    slide,
    async swipe(target, by) {
      const from = await centreOf(target);
      await land([from]);
      await slide(from, by);
      await lift();
    },
    now: () => Date.now() + skewMs,
    skipAhead: ms => setSkew(skewMs + ms),
    landAt,
    tapAt: (target, instantMs) => landAt(target, instantMs).then(lift),
    /** Keeps JavaScript busy between the next finger's landing and the app hearing of it. */
    stallNextTouch: ms =>
      page.evaluate(`addEventListener('pointerdown', () => {
        for (const until = performance.now() + ${ms}; performance.now() < until; );
      }, {capture: true, once: true})`),
    stored,
    /** A reload is the preview's app kill. */
    async relaunch() {
      await stored('timer');
      await page.reload();
      await id('general-start').waitFor();
    },
    close: () => context.close(),
  };
}
