import fs from 'node:fs';
import path from 'node:path';

import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const ROOT = path.resolve(__dirname, '../../..');

export const exists = file => fs.existsSync(path.join(ROOT, file));
export const readBytes = file => fs.readFileSync(path.join(ROOT, file));
export const read = file => readBytes(file).toString();
export const readJson = file => JSON.parse(read(file));

export const filesUnder = folder =>
  fs
    .readdirSync(path.join(ROOT, folder), {withFileTypes: true})
    .flatMap(entry =>
      entry.isDirectory()
        ? filesUnder(`${folder}/${entry.name}`)
        : `${folder}/${entry.name}`,
    );

/** The matching elements, each as its attributes and its `tag`. Throws on bad XML. */
export function xmlElements(file, tag = '*') {
  const parser = new DOMParser({onError: onWarningStopParsing});
  const found = parser
    .parseFromString(read(file), 'text/xml')
    .getElementsByTagName(tag);
  return Array.from(found, ({tagName, attributes}) => ({
    tag: tagName,
    ...Object.fromEntries(
      Array.from(attributes, ({name, value}) => [name, value]),
    ),
  }));
}
