import type {ExportFile} from '../../domain/export';

export interface FileExporter {
  /** Offers `file` as UTF-8 through the system's save sheet, and resolves when the sheet closes. */
  exportFile(file: ExportFile): Promise<void>;
  /** Deletes the app's own copy of the latest export. */
  deleteCachedFiles(): Promise<void>;
}
