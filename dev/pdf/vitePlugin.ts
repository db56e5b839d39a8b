import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';

import type {Connect, Plugin} from 'vite';
import {z} from 'zod';

import {launchChromium} from '../chromium';
import {PDF_ENDPOINT} from './endpoint';
import {renderPdf} from './render';

const pdfJob = z.object({
  html: z.string(),
  paper: z.object({
    widthPt: z.number().positive(),
    heightPt: z.number().positive(),
  }),
});

/** Browsers name the calling page's origin on every POST, and no page can forge it. */
const isFromOwnPage = ({method, headers}: IncomingMessage) =>
  method === 'POST' && headers.origin === `http://${headers.host}`;

function refuse(response: ServerResponse, status: number, message: string) {
  response
    .writeHead(status, {'Content-Type': 'text/plain; charset=utf-8'})
    .end(message);
}

async function serve(request: IncomingMessage, response: ServerResponse) {
  if (!isFromOwnPage(request)) {
    return refuse(response, 403, 'Only the preview itself may ask for a PDF.');
  }
  const job = pdfJob.safeParse(await json(request).catch(() => null));
  if (!job.success) {
    return refuse(response, 400, 'A PDF needs its HTML and a paper size.');
  }
  const browser = await launchChromium();
  const pdf = await renderPdf(browser, job.data).finally(() => browser.close());
  response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
}

function addEndpoint({middlewares}: {middlewares: Connect.Server}) {
  middlewares.use(PDF_ENDPOINT, (request, response) => {
    serve(request, response).catch((error: Error) =>
      refuse(response, 500, error.message),
    );
  });
}

/** Stands in for the phone's PDF renderer, behind the dev and preview servers. */
export const pdfRenderer = (): Plugin => ({
  name: 'lanetap-pdf-renderer',
  configureServer: addEndpoint,
  configurePreviewServer: addEndpoint,
});
