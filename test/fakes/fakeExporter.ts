import type { Exporter, ExportFile } from '../../libs/common/services';

export class FakeExporter implements Exporter {
  outcome: 'shared' | 'cancelled' | 'failed' = 'shared';
  /** The files that the share sheet delivered. */
  readonly sharedFiles: ExportFile[] = [];
  cachedFiles: ExportFile[] = [];

  async shareFile(file: ExportFile): Promise<void> {
    if (this.outcome === 'failed') {
      throw new Error(`simulated write failure for file "${file.fileName}"`);
    }
    this.cachedFiles = [file];
    if (this.outcome === 'shared') {
      this.sharedFiles.push(file);
    }
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFiles = [];
  }
}
