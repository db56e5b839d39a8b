import type {Language} from 'domain/settings';

export interface DeviceLocale {
  /** The best match among the app's languages. */
  language: Language;
  /** ISO 3166 code in capitals, such as "ES". */
  country: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}
