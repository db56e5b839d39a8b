import type {Size} from 'scenes/shared/useMeasuredSize';
import {breakpoints, spacing, TOUCH} from 'theme/tokens';

/** The width of "00:00.00" in Nunito Black, in ems. */
const CLOCK_EMS = 4.2;
/** The height of a name, a discipline and a repeat, in ems of the name. */
const THREE_LINES_EMS = 3.25;
const AVERAGE_CHARACTER_EMS = 0.54;
const MIN_PITCH = TOUCH + 1;
const SCROLLING_PITCH = TOUCH + spacing.xxs;
const MAX_PITCH = 240;
/** From here there is room for the name above the clock, which can then grow. */
const STACKED_FROM = 60;

const clamp = (min: number, value: number, max: number) =>
  Math.floor(Math.max(min, Math.min(value, max)));

export const charactersThatFit = (width: number, fontSize: number) =>
  width / (fontSize * AVERAGE_CHARACTER_EMS);

/** For a button's label, leaving a character's width each side. */
export const fontSizeToFit = (label: string, width: number) =>
  width / ((Math.max(label.length, 4) + 2) * AVERAGE_CHARACTER_EMS);

export const generalButtonHeight = (deckHeight: number, laneCount: number) =>
  clamp(
    TOUCH,
    deckHeight - TOUCH - (laneCount + 1) * SCROLLING_PITCH,
    Math.max(TOUCH, deckHeight / 11),
  );

export type Density = ReturnType<typeof densityFor>;

/** Every size in a lane's row, from the room there is and the lanes that share it. */
export function densityFor(
  {width, height}: Size,
  laneCount: number,
  systemTextScale: number,
) {
  const share = height / Math.max(laneCount, 1);
  const scrolls = share < MIN_PITCH;
  const pitch = scrolls ? SCROLLING_PITCH : clamp(MIN_PITCH, share, MAX_PITCH);
  const rowHeight = pitch - clamp(1, (pitch - TOUCH) / 2, 6);
  const isCompact = width < breakpoints.medium;
  const stacked = isCompact && rowHeight >= STACKED_FROM;

  const numberWidth = clamp(26, width * (stacked ? 0.08 : 0.06), 72);
  const stopWidth = clamp(TOUCH, width * (stacked ? 0.14 : 0.11), 130);
  const lapWidth = Math.round(stopWidth * 1.6);
  const buttonGap = clamp(10, width * 0.025, 24);
  const buttonsFrom = width - stopWidth - buttonGap - lapWidth;
  const textWidth = buttonsFrom - numberWidth - spacing.sm;

  // Small print follows the system's text size only as far as the row has room.
  const textScale = Math.min(
    systemTextScale,
    1.3,
    Math.max(1, rowHeight / STACKED_FROM),
  );
  const textRoom = Math.min(rowHeight, width / 4) * (isCompact ? 0.18 : 0.28);
  const nameSize = Math.round(
    Math.min(clamp(14, textRoom, 24) * textScale, rowHeight / THREE_LINES_EMS),
  );
  const detailSize = Math.round(nameSize * 0.8);
  const clockHeight = rowHeight - (stacked ? Math.round(nameSize * 1.4) : 0);
  const clockWidth = stacked
    ? textWidth
    : Math.floor(textWidth * (isCompact ? 0.52 : 0.6));
  const digitSize = Math.floor(
    Math.min(clockWidth / CLOCK_EMS, (clockHeight - detailSize * 1.35) / 1.1),
  );

  return {
    scrolls,
    stacked,
    pitch,
    rowHeight,
    numberWidth,
    stopWidth,
    lapWidth,
    buttonGap,
    buttonsFrom,
    nameSize,
    detailSize,
    digitSize,
    clockWidth,
    clockHeight,
    nameWidth: stacked ? textWidth : textWidth - clockWidth,
  };
}
