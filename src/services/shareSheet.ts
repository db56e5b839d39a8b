import type {ExportedFile} from './documents';

/** Closing the sheet without choosing a target resolves like any share. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: ExportedFile): Promise<void>;
}
