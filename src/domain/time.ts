/** Swimming rules drop the thousandths; they never round up. */
export const truncateToHundredths = (ms: number) => Math.floor(ms / 10) * 10;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `mm:ss.hh`, or `h:mm:ss.hh` from one hour. */
export function formatTime(ms: number): string {
  const hundredths = Math.floor(Math.max(0, ms) / 10);
  const seconds = Math.floor(hundredths / 100);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const clock = `${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}.${twoDigits(hundredths % 100)}`;
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** A lap or a gap as result sheets print it: `0.28`, `29.41`, `1:02.30`. */
export const formatShortTime = (ms: number) =>
  formatTime(ms).replace(/^(00:)?0?/, '');
