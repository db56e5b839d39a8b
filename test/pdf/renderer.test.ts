import {once} from 'node:events';
import {createServer} from 'node:http';

import {requestPdf} from '../../dev/pdf/client';
import {pdfRenderer} from '../../dev/pdf/vitePlugin';
import {readPdf} from './readPdf';

const request = {
  html: '<p>Splits</p>',
  baseName: 'test',
  paper: {widthPt: 612, heightPt: 792},
};
const nodeFetch = fetch;
const otherRequests = [];
const server = createServer();
let origin;

/** Sends requests to the test's server as a page of `pageOrigin` would. */
const callFrom = pageOrigin =>
  jest.spyOn(global, 'fetch').mockImplementation((path, options) =>
    nodeFetch(origin + path, {
      ...options,
      headers: {...options.headers, Origin: pageOrigin},
    }),
  );

beforeAll(async () => {
  const use = (path, handle) =>
    server.on('request', (incoming, response) => {
      if (incoming.url === path) {
        return handle(incoming, response);
      }
      otherRequests.push(incoming.url);
      response.end();
    });
  pdfRenderer().configureServer({middlewares: {use}});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

beforeEach(() => {
  callFrom(origin);
});

afterEach(() => {
  jest.restoreAllMocks();
});

afterAll(() => once(server.close(), 'close'));

test('prints at the size asked for, running no script and fetching nothing', async () => {
  const html = `${request.html}<script>document.write('ran')</script><link rel="stylesheet" href="${origin}/a.css">`;
  const pdf = await requestPdf({...request, html});
  expect(pdf.type).toBe('application/pdf');
  expect(await readPdf(new Uint8Array(await pdf.arrayBuffer()))).toEqual([
    {size: [612, 792], text: 'Splits'},
  ]);
  expect(otherRequests).toEqual([]);
});

test('refuses another page', async () => {
  callFrom('null');
  await expect(requestPdf(request)).rejects.toThrow('Only the preview itself');
});

test('refuses a request without a paper size', async () => {
  await expect(requestPdf({...request, paper: undefined})).rejects.toThrow(
    'paper size',
  );
});

test('says when Chromium is missing, and what to do', async () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    CHROMIUM_PATH: '/no/such/chromium',
  });
  await expect(requestPdf(request)).rejects.toThrow(
    /Chromium was not found.*Install/,
  );
});
