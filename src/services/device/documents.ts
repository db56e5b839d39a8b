import {Base64} from 'js-base64';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import type {Documents, ExportedFile} from 'services/documents';

/** Android's share sheet can serve files only from the cache. */
const CACHE = RNFS.CachesDirectoryPath;

/** This also takes the empty files that failed renders leave on Android. */
async function removeEarlierExports() {
  const cached = await RNFS.readDir(CACHE);
  const earlier = cached.filter(({name}) => /\.(pdf|csv)$/.test(name));
  await Promise.all(earlier.map(({path}) => RNFS.unlink(path)));
}

async function exportFile(
  name: string,
  mimeType: ExportedFile['mimeType'],
  writeTo: (path: string) => Promise<void>,
): Promise<ExportedFile> {
  const path = `${CACHE}/${name}`;
  await removeEarlierExports();
  await writeTo(path);
  const {size} = await RNFS.stat(path);
  if (size === 0) {
    throw new Error(`Nothing was written to ${name}`);
  }
  return {uri: `file://${path}`, name, mimeType};
}

export const deviceDocuments: Documents = {
  readFont: name =>
    Platform.OS === 'ios'
      ? RNFS.readFile(`${RNFS.MainBundlePath}/${name}.ttf`, 'base64')
      : RNFS.readFileAssets(`fonts/${name}.ttf`, 'base64'),

  renderPdf: ({html, baseName, paper, paperColour}) =>
    exportFile(`${baseName}.pdf`, 'application/pdf', async path => {
      const {filePath} = await generatePDF({
        html,
        fileName: baseName,
        width: paper.widthPt,
        height: paper.heightPt,
        padding: 0,
        bgColor: paperColour,
        shouldPrintBackgrounds: true,
      });
      // Android adds digits to the name. On iOS, a failed write shows only here.
      await RNFS.moveFile(filePath, path);
    }),

  writeCsv: ({text, baseName}) =>
    exportFile(`${baseName}.csv`, 'text/csv', path =>
      // The library's own UTF-8 encoder throws on half an emoji.
      RNFS.writeFile(path, Base64.encode(text), 'base64'),
    ),
};
