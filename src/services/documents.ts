export interface ExportedFile {
  uri: string;
  /** With its extension. */
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface PdfRequest {
  /** Self-contained, and laid out to the paper's edge: add no margin. */
  html: string;
  /** ASCII, without an extension. */
  baseName: string;
  paper: {widthPt: number; heightPt: number};
  /** What shows wherever the page paints nothing. */
  paperColour: string;
}

/** Makes files for the share sheet, clearing earlier ones away as it goes. */
export interface Documents {
  /** A bundled font's TTF as base64, by its file name without the extension. */
  readFont(name: string): Promise<string>;
  renderPdf(request: PdfRequest): Promise<ExportedFile>;
  writeCsv(request: {text: string; baseName: string}): Promise<ExportedFile>;
}
