import type {PdfRequest} from 'services/documents';

import {PDF_ENDPOINT} from './endpoint';

/** Asks the preview's own server for a PDF; a refusal carries its message. */
export async function requestPdf(request: PdfRequest): Promise<Blob> {
  const response = await fetch(PDF_ENDPOINT, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(request),
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.blob();
}
