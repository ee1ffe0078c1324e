import { ChangeRejectedError } from '../common/changeRejectedError';
import type { LocalDate } from '../common/dateTypes';
import type { CollectionKey, UserData } from '../common/models';
import { formatJournalExport } from '../core/export/journalExport';
import { RULE_HISTORY_KEYS } from '../core/export/ruleHistory';
import { replaceLoneSurrogates } from '../core/export/surrogates';
import { getFallbackEntryTitles } from '../localization/exportLabels';
import { formatRuleHistoryExport } from '../localization/ruleHistoryExport';
import { selectAreCollectionsLoaded } from './storage';
import type { AppThunk, RootState } from './store';

/** Throws unless each of `keys` was loaded, so that an incomplete file is never written. */
export function getCompleteData<Key extends CollectionKey>(
  state: RootState,
  keys: readonly Key[],
): Pick<UserData, Key> {
  if (!selectAreCollectionsLoaded(state, keys)) {
    throw new ChangeRejectedError(
      'exportIncomplete',
      `export requires loaded collections: ${keys.join(', ')}`,
    );
  }
  return state.data;
}

/** Reads the data after the pending writes, then shares outside the write queue, so an open sheet blocks no write. */
function shareTextFile<Key extends CollectionKey>(
  baseName: string,
  keys: readonly Key[],
  formatContents: (data: Pick<UserData, Key>, today: LocalDate) => string,
): AppThunk {
  return async (_dispatch, getState, { services, writeQueue }) => {
    const data = await writeQueue.enqueue(async () =>
      getCompleteData(getState(), keys),
    );
    const today = services.clock.getLocalDate();
    await services.exporter.shareFile({
      fileName: `${baseName}-${today}.txt`,
      mimeType: 'text/plain',
      contents: replaceLoneSurrogates(formatContents(data, today)),
    });
  };
}

export function exportJournal(): AppThunk {
  return shareTextFile('journal', ['journal'], ({ journal }) =>
    formatJournalExport(journal, getFallbackEntryTitles()),
  );
}

export function exportRuleHistory(): AppThunk {
  return shareTextFile(
    'rule-history',
    RULE_HISTORY_KEYS,
    formatRuleHistoryExport,
  );
}
