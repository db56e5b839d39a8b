import {
  findBestLanguageTag,
  getCountry,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

import {LANGUAGES} from 'domain/settings';
import type {DeviceLocale} from 'services/locale';

export const readDeviceLocale = (): DeviceLocale => ({
  language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  country: getCountry(),
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
  uses24HourClock: uses24HourClock(),
});
