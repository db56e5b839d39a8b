import {triggerPattern, type HapticEvent} from 'react-native-haptic-feedback';

import type {Cue} from 'services/feedback';

/** iOS plays a knock by its intensity; simple Android motors, by its duration. */
const knock = (
  time: number,
  duration: number,
  intensity: number,
): HapticEvent => ({
  type: 'transient',
  time,
  duration,
  intensity,
  sharpness: intensity,
});

/** Told apart by rhythm, since many motors have only one strength. */
const PATTERNS: Record<Cue, HapticEvent[]> = {
  start: [{type: 'continuous', time: 0, duration: 220, intensity: 1}],
  lap: [knock(0, 35, 1)],
  stop: [knock(0, 60, 1), knock(150, 60, 1)],
  change: [knock(0, 15, 0.5)],
  refusal: [0, 70, 140, 210].map(time => knock(time, 25, 0.6)),
};

export function vibrate(cue: Cue) {
  // The app's own setting decides, also on a silenced phone, as it does on iOS.
  triggerPattern(PATTERNS[cue], {ignoreAndroidSystemSettings: true});
}
