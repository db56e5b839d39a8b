import dayjs from 'dayjs';

interface Sample {
  dateMs: number;
  timeMs: number;
}

const TIME_STEPS_S = [
  0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800,
];
const TIME_INTERVALS = 3;
const HOUR_MS = 3_600_000;

/** Round times that enclose every sample with a little room to spare. */
function timeTicksFor(times: number[]) {
  const fastest = Math.min(...times);
  const slowest = Math.max(...times);
  const wantedMs = (slowest - fastest) / TIME_INTERVALS || 1000;
  const stepMs =
    TIME_STEPS_S.map(seconds => seconds * 1000).find(
      step => step >= wantedMs,
    ) ?? Math.ceil(wantedMs / HOUR_MS) * HOUR_MS;
  const first = Math.max(0, Math.ceil(fastest / stepMs) - 1);
  const last = Math.floor(slowest / stepMs) + 1;
  return Array.from(
    {length: last - first + 1},
    (_, index) => (first + index) * stepMs,
  );
}

/** Places samples, oldest first, from 0 to 1: `x` rightwards, and `y` up from the fastest. */
export function scaleChart(samples: readonly Sample[]) {
  const dates = samples.map(({dateMs}) => dateMs);
  const from = Math.min(...dates);
  const to = Math.max(...dates);
  const ticks = timeTicksFor(samples.map(({timeMs}) => timeMs));
  const low = Math.min(...ticks);
  const y = (timeMs: number) => (timeMs - low) / (Math.max(...ticks) - low);

  // One day's swims are spread out in order, as a date axis would stack them.
  const isOneDay = dayjs(from).isSame(to, 'day');
  const spansDays = dayjs(to).diff(from, 'day') >= 3 ? [0, 0.5, 1] : [0, 1];

  return {
    points: samples.map(({dateMs, timeMs}, index) => ({
      x: isOneDay
        ? (index + 0.5) / samples.length
        : (dateMs - from) / (to - from),
      y: y(timeMs),
    })),
    timeTicks: ticks.map(timeMs => ({timeMs, y: y(timeMs)})),
    dateTicks: (isOneDay ? [0.5] : spansDays).map(x => ({
      x,
      dateMs: from + x * (to - from),
    })),
  };
}
