import type {
  BackupFileReader,
  PickFileResult,
} from '../../libs/common/services';

export class FakeBackupFileReader implements BackupFileReader {
  /** What `pickFile` resolves to, or the error with which it rejects. */
  result: PickFileResult | Error = { status: 'cancelled' };

  async pickFile(): Promise<PickFileResult> {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  }
}
