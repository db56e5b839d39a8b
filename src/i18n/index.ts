import dayjs from 'dayjs';
import 'dayjs/locale/es';
import {I18n} from 'i18n-js';

import type {DeviceLocale} from 'services/locale';

import en from './en';
import es, {outsideSpain} from './es';

type Dictionary = typeof en;

export type MessageKey = {
  [Topic in keyof Dictionary]: `${Topic}.${keyof Dictionary[Topic] & string}`;
}[keyof Dictionary];

/** A `count` chooses between a message's `one` and `other`. */
export type MessageValues = Record<string, string | number>;

export type Translate = (key: MessageKey, values?: MessageValues) => string;

export type Translator = ReturnType<typeof createTranslator>;

export function createTranslator(locale: DeviceLocale) {
  const {language, country, uses24HourClock} = locale;
  const i18n = new I18n(
    {en, es: country === 'ES' ? es : outsideSpain},
    {locale: language},
  );
  // One pass, so that a name that looks like a placeholder stays as typed.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (__, name: string) => String(values[name]));

  const t: Translate = (key, values) => i18n.t(key, values);
  const formatter = (pattern: string) => (instant: string | number) =>
    dayjs(instant).locale(language).format(pattern);

  return {
    locale,
    t,
    /** "7 Jan 2027" */
    formatDate: formatter('D MMM YYYY'),
    /** "7 January 2027" */
    formatLongDate: formatter(t('common.longDatePattern')),
    formatTimeOfDay: formatter(uses24HourClock ? 'HH:mm' : 'h:mm A'),
    formatSecondOfDay: formatter(uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss A'),
  };
}
