import {readFileSync} from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';

import {fonts} from 'theme/tokens';

export const NUNITO = mapValues(fonts, name =>
  readFileSync(
    path.join(__dirname, `../../src/assets/fonts/${name}.ttf`),
    'base64',
  ),
);
