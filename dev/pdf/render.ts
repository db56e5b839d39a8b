import type {Browser} from 'playwright-core';

import type {PdfRequest} from 'services/documents';

const inches = (points: number) => `${points / 72}in`;

/** Prints as a phone does, with no margins, and with scripts and network off. */
export async function renderPdf(
  browser: Browser,
  {html, paper}: Pick<PdfRequest, 'html' | 'paper'>,
): Promise<Buffer> {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  try {
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: inches(paper.widthPt),
      height: inches(paper.heightPt),
    });
  } finally {
    await page.close();
  }
}
