import type {ExportFile} from '../../src/domain/export';
import type {FileExporter} from '../../src/platform/export/FileExporter';

export class FakeFileExporter implements FileExporter {
  readonly exportedFiles: ExportFile[] = [];
  hasCachedFile = false;
  isFailing = false;

  constructor(private readonly onChange?: () => void) {}

  async exportFile(file: ExportFile): Promise<void> {
    if (this.isFailing) {
      throw new Error(
        `exportFile(${file.name}) failed because isFailing is set`,
      );
    }
    this.exportedFiles.push(file);
    this.hasCachedFile = true;
    this.onChange?.();
  }

  async deleteCachedFiles(): Promise<void> {
    this.hasCachedFile = false;
  }
}
