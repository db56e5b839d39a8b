export type NotificationPermission = 'granted' | 'denied';

/** All text is already in the app's language. */
export interface RunningNotice {
  /** The channel's name in Android's settings. */
  channelName: string;
  title: string;
  /** "Lanes 2, 5" */
  lanes: string;
  /** "Started at 09:41:07", for systems without a chronometer. */
  startedAt: string;
  /** The wall-clock instant that the chronometer counts from. */
  sinceWallMs: number;
}

/** The one ongoing notification. */
export interface Notifier {
  /** Never prompts. Not yet asked counts as denied. */
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Posts the notification, or silently updates it. */
  show(notice: RunningNotice): Promise<void>;
  cancel(): Promise<void>;
  /** Taps on the notification. Returns the function that unsubscribes. */
  onOpen(listener: () => void): () => void;
}
