import { MAX_BACKUP_BYTE_COUNT } from '../common/limits';
import {
  type Backup,
  parseBackup,
  type ParseBackupResult,
  serializeBackup,
} from '../persistence/backup';
import { COLLECTION_KEYS } from '../persistence/schemas';
import { dataLoaded } from './dataSlice';
import { getCompleteData } from './exports';
import { selectDrafts } from './journal';
import { HEALTHY_STORAGE_STATUS } from './storageSlice';
import type { AppThunk } from './store';

export type BackupFileResult =
  ParseBackupResult | { status: 'tooLarge' | 'unreadable' };

/** Includes draft text that is not written yet, so a backup also rescues it from failing storage. */
export function exportBackup(): AppThunk {
  return async (_dispatch, getState, { services, repository, writeQueue }) => {
    const contents = await writeQueue.enqueue(async () =>
      serializeBackup(
        {
          ...getCompleteData(getState(), COLLECTION_KEYS),
          drafts: selectDrafts(getState()),
        },
        await repository.readCorruptData(),
        services.clock,
      ),
    );
    await services.exporter.shareFile({
      fileName: `daily-rule-backup-${services.clock.getLocalDate()}.json`,
      mimeType: 'application/json',
      contents,
    });
  };
}

/** Opens the file picker and validates the chosen file, without a write. Resolves to null when cancelled. */
export function pickBackup(): AppThunk<BackupFileResult | null> {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.backupFileReader
      .pickFile(MAX_BACKUP_BYTE_COUNT)
      .catch(() => ({ status: 'unreadable' as const }));
    if (file.status === 'cancelled') {
      return null;
    }
    return file.status === 'picked' ? parseBackup(file.contents) : file;
  };
}

/** Replaces every collection in one transaction, and clears the notices about the replaced data. */
export function restoreBackup({ data, corruptData }: Backup): AppThunk {
  return (dispatch, _getState, { repository, writeQueue }) =>
    writeQueue.enqueue(async () => {
      await repository.writeChanges(data, corruptData);
      dispatch(dataLoaded({ data, status: HEALTHY_STORAGE_STATUS }));
    });
}
