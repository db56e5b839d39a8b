import {requiredContext} from 'context/required';
import type {RaceClock} from 'domain/clock';

/** Over 20 redraws a second, and no multiple of ten, so the last digit keeps moving. */
const TICK_MS = 43;

/** The one timer behind every clock on the board. It rests while none listens. */
export function createTicker(clock: Pick<RaceClock, 'now'>) {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let nowMs = 0;

  function tick() {
    nowMs = clock.now();
    listeners.forEach(listener => listener());
  }

  return {
    nowMs: () => nowMs,
    subscribe(listener: () => void) {
      listeners.add(listener);
      if (listeners.size === 1) {
        timer = setInterval(tick, TICK_MS);
        tick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
        }
      };
    },
  };
}

export const [TickerProvider, useTicker] =
  requiredContext<ReturnType<typeof createTicker>>('Ticker');
