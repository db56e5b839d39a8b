export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  vibration: boolean;
  sound: boolean;
  /** Null follows the device. */
  language: Language | null;
  askedForNotifications: boolean;
}
