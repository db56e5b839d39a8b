import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export function writeProjectFile(file: string, content: string | Uint8Array) {
  const target = path.resolve(__dirname, '../..', file);
  mkdirSync(path.dirname(target), {recursive: true});
  writeFileSync(target, content);
}
