export const HOUR = 3_600_000;

/** A phone's two clocks, which a test moves together or apart. */
export function fakeClocks() {
  let uptime = 50 * HOUR;
  let wall = Date.UTC(2027, 0, 7, 12);
  return {
    uptimeMs: () => uptime,
    wallMs: () => wall,
    eventUptimeMs: timeStamp => timeStamp,
    pass(ms) {
      uptime += ms;
      wall += ms;
    },
    /** Deep sleep and a clock set forward look exactly alike. */
    moveWallOnly(ms) {
      wall += ms;
    },
    reboot({offMs, onMs}) {
      uptime = onMs;
      wall += offMs + onMs;
    },
  };
}
