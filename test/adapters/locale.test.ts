import {bootPhone} from './phone';

test.each([
  [['es-MX'], 'es'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['en-US', 'es-US'], 'en'],
  [['de-DE'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  bootPhone('ios', {
    RNLocalize: {
      getLocales: () =>
        tags.map(languageTag => {
          const [languageCode, countryCode] = languageTag.split('-');
          return {languageTag, languageCode, countryCode};
        }),
      getCountry: () => 'ES',
      getNumberFormatSettings: () => ({decimalSeparator: ','}),
      uses24HourClock: () => true,
    },
  });
  expect(require('services/device/locale').readDeviceLocale()).toEqual({
    language,
    country: 'ES',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});
