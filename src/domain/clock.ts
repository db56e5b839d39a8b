export interface SystemClocks {
  /** Counts from boot and is never stepped, but stands still in deep sleep. */
  uptimeMs(): number;
  /** Counts through sleep, but can be stepped either way. */
  wallMs(): number;
  /** Puts an input event's timestamp on the scale of `uptimeMs`. */
  eventUptimeMs(timeStamp: number): number;
}

interface Reading {
  uptimeMs: number;
  wallMs: number;
}

/** What both system clocks showed at one instant of race time. */
export interface ClockAnchor extends Reading {
  epochMs: number;
}

type Presence = 'foreground' | 'away' | 'relaunched';

/** The two clocks are read one after the other, so they never agree exactly. */
const AGREEMENT_MS = 50;

const wallLeadMs = (from: Reading, to: Reading) =>
  to.wallMs - from.wallMs - (to.uptimeMs - from.uptimeMs);

/** `knownMs` is how much of the gap is certain, because a tap was recorded then. */
function timePassed(
  from: Reading,
  to: Reading,
  presence: Presence,
  knownMs: number,
) {
  const awakeMs = to.uptimeMs - from.uptimeMs;
  const wallMs = to.wallMs - from.wallMs;
  const leadMs = wallLeadMs(from, to);
  if (presence === 'foreground') {
    return {ms: awakeMs, exact: true};
  }
  const leastIfRebootedMs = knownMs + to.uptimeMs;
  const bootFitsInGap = leadMs > AGREEMENT_MS && leastIfRebootedMs <= wallMs;
  if (presence === 'relaunched' && (awakeMs < 0 || bootFitsInGap)) {
    return {ms: Math.max(wallMs, leastIfRebootedMs), exact: false};
  }
  // A wall clock that ran ahead counted sleep; one that fell behind was set back.
  return leadMs > AGREEMENT_MS
    ? {ms: wallMs, exact: true}
    : {ms: awakeMs, exact: leadMs >= -AGREEMENT_MS};
}

export interface AnchorChange {
  anchor: ClockAnchor;
  /** Set when the time that passed after this instant had to be estimated. */
  estimatedAfterMs: number | null;
}

export type RaceClock = ReturnType<typeof createRaceClock>;

/**
 * Race time: epoch milliseconds that only ever move forward at the true rate.
 * Store each anchor that `onAnchor` reports and hand the last to `resume`.
 */
export function createRaceClock(
  system: SystemClocks,
  onAnchor: (change: AnchorChange) => void,
) {
  const read = () => ({uptimeMs: system.uptimeMs(), wallMs: system.wallMs()});
  let anchor: ClockAnchor = {...read(), epochMs: system.wallMs()};
  let presence: Presence = 'foreground';

  function reanchor(since: Presence, notBeforeMs = -Infinity) {
    const reading = read();
    const {epochMs} = anchor;
    const knownMs = Math.max(0, notBeforeMs - epochMs);
    const {ms, exact} = timePassed(anchor, reading, since, knownMs);
    anchor = {...reading, epochMs: epochMs + Math.max(ms, knownMs)};
    onAnchor({
      anchor,
      estimatedAfterMs: exact ? null : Math.round(epochMs + knownMs),
    });
  }

  function atUptime(uptimeMs: number) {
    if (Math.abs(wallLeadMs(anchor, read())) > AGREEMENT_MS) {
      reanchor(presence);
    }
    return Math.round(anchor.epochMs + (uptimeMs - anchor.uptimeMs));
  }

  const now = () => atUptime(system.uptimeMs());

  return {
    now,
    atEvent: (timeStamp: number) => atUptime(system.eventUptimeMs(timeStamp)),
    /** The same instant on the wall clock, as that was last seen to be set. */
    toWallMs: (epochMs: number) =>
      Math.round(epochMs + anchor.wallMs - anchor.epochMs),
    setForeground(inForeground: boolean) {
      reanchor(presence);
      presence = inForeground ? 'foreground' : 'away';
    },
    resume(stored: ClockAnchor | null, notBeforeMs: number) {
      anchor = stored ?? anchor;
      reanchor('relaunched', notBeforeMs);
    },
  };
}
