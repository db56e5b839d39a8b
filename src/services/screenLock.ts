export interface ScreenLock {
  keepAwake(awake: boolean): void;
}
