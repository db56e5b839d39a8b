import PDFParser, {type Output} from 'pdf2json';

const POINTS_PER_UNIT = 16;
const SILENT = -1;

/** A PDF places its letters, and keeps no reliable record of spaces. */
export const unspaced = (...parts: (string | number)[]) =>
  parts.join('').replace(/\s/g, '');

/** Each page's size in points, and its text in reading order without spaces. */
export async function readPdf(bytes: Uint8Array) {
  const parser = new PDFParser();
  const {Pages} = await new Promise<Output>((resolve, reject) => {
    parser.on('pdfParser_dataReady', resolve).on('pdfParser_dataError', reject);
    parser.parseBuffer(Buffer.from(new Uint8Array(bytes).buffer), SILENT);
  });
  return Pages.map(({Width, Height, Texts}) => ({
    size: [Width, Height].map(units => Math.round(units * POINTS_PER_UNIT)),
    text: unspaced(...Texts.flatMap(({R}) => R.map(({T}) => T))),
  }));
}
