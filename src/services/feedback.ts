export type Cue = 'start' | 'lap' | 'stop' | 'change' | 'refusal';

export interface Feedback {
  /** Each cue feels different, so the coach needn't look down. */
  vibrate(cue: Cue): void;
  click(): void;
}
