import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {bootPhone} from './phone';

const REQUEST = {
  html: '<p>Results</p>',
  baseName: 'Lanetap-2027-01-07-morning-set',
  paper: {widthPt: 595, heightPt: 842},
  paperColour: '#FFFFFF',
};

let sandbox;
const inSandbox = (...parts) => path.join(sandbox, ...parts);
const cachedNames = async () => (await fs.readdir(inSandbox('cache'))).sort();
const readShared = ({uri}) => fs.readFile(new URL(uri), 'utf8');

beforeEach(async () => {
  sandbox = await fs.mkdtemp(path.join(os.tmpdir(), 'lanetap-documents-'));
  for (const folder of ['cache', 'tmp', 'bundle', 'assets/fonts']) {
    await fs.mkdir(inSandbox(folder), {recursive: true});
  }
});
afterEach(() => fs.rm(sandbox, {recursive: true}));

describe.each([
  {
    system: 'android',
    output: name => `cache/${name}4821907.pdf`,
    fonts: 'assets/fonts',
  },
  {system: 'ios', output: name => `tmp/${name}.pdf`, fonts: 'bundle'},
])('on $system', ({system, output, fonts}) => {
  function setUp(writePdf = fs.writeFile) {
    const convert = jest.fn(async ({fileName, html}) => {
      const filePath = inSandbox(output(fileName));
      await writePdf(filePath, html);
      return {filePath};
    });
    bootPhone(system, {
      HtmlToPdf: {convert},
      RNFSManager: {
        RNFSCachesDirectoryPath: inSandbox('cache'),
        RNFSMainBundlePath: inSandbox('bundle'),
        readDir: async folder =>
          (await fs.readdir(folder)).map(name => ({
            name,
            path: path.join(folder, name),
          })),
        readFile: file => fs.readFile(file, 'base64'),
        readFileAssets: file =>
          fs.readFile(inSandbox('assets', file), 'base64'),
        writeFile: (file, base64) => fs.writeFile(file, base64, 'base64'),
        moveFile: fs.rename,
        stat: fs.stat,
        unlink: fs.unlink,
      },
    });
    return {
      convert,
      documents: require('services/device/documents').deviceDocuments,
    };
  }

  test('a PDF has its exact name, no margin and a white ground', async () => {
    const {documents, convert} = setUp();
    const file = await documents.renderPdf(REQUEST);
    expect(file).toMatchObject({
      name: 'Lanetap-2027-01-07-morning-set.pdf',
      mimeType: 'application/pdf',
    });
    expect(await cachedNames()).toEqual([file.name]);
    expect(await readShared(file)).toBe(REQUEST.html);
    expect(convert.mock.lastCall).toMatchObject([
      {width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'},
    ]);
  });

  test.each([
    ['missing', () => {}],
    ['empty', file => fs.writeFile(file, '')],
  ])('a PDF reported as written but %s is an error', async (_, writePdf) => {
    await expect(
      setUp(writePdf).documents.renderPdf(REQUEST),
    ).rejects.toMatchObject({
      message: expect.stringContaining(REQUEST.baseName),
    });
  });

  test('an export clears earlier ones, and nothing else, from the cache', async () => {
    const {documents} = setUp();
    await fs.mkdir(inSandbox('cache/WebView'));
    await documents.renderPdf(REQUEST);
    await documents.writeCsv({text: 'Lane', baseName: 'Lanetap-first'});
    await documents.writeCsv({text: 'Lane', baseName: 'Lanetap-second'});
    expect(await cachedNames()).toEqual(['Lanetap-second.csv', 'WebView']);
    expect(await fs.readdir(inSandbox('tmp'))).toEqual([]);
  });

  test('a CSV is UTF-8 with its one BOM, even with half an emoji in a name', async () => {
    const file = await setUp().documents.writeCsv({
      text: '\uFEFFMuñoz 🏊;Ana \uD83C',
      baseName: 'Lanetap-set',
    });
    expect(file).toMatchObject({name: 'Lanetap-set.csv', mimeType: 'text/csv'});
    expect(await readShared(file)).toBe('\uFEFFMuñoz 🏊;Ana \uFFFD');
  });

  test('a font is read as base64 from where the project bundles it', async () => {
    await fs.writeFile(
      inSandbox(fonts, 'Nunito-Bold.ttf'),
      Buffer.from([0, 1, 255]),
    );
    expect(await setUp().documents.readFont('Nunito-Bold')).toBe('AAH/');
  });
});
