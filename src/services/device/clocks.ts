import type {SystemClocks} from 'domain/clock';

// React Native provides this global but ships no type for it.
declare const performance: {now(): number};

export const deviceClocks: SystemClocks = {
  uptimeMs: () => performance.now(),
  wallMs: () => Date.now(),
  // Both systems stamp touches with the clock behind `performance.now()`.
  eventUptimeMs: timeStamp => timeStamp,
};
