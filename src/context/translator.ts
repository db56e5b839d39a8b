import type {Translator} from 'i18n';

import {requiredContext} from './required';

export const [TranslatorProvider, useTranslator] =
  requiredContext<Translator>('Translator');
