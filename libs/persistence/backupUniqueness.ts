import type { CollectionKey, UserData } from '../common/models';

/** Keeps the first record for each key. A record for which `getKey` returns undefined is always kept. */
function filterUniqueRecords<Item>(
  records: Item[],
  getKey: (record: Item) => string | undefined,
): Item[] {
  const seenKeys = new Set<string | undefined>();
  return records.filter(record => {
    const key = getKey(record);
    const isUnique = key === undefined || !seenKeys.has(key);
    seenKeys.add(key);
    return isUnique;
  });
}

function filterUniqueIds<Item extends { id: string }>(records: Item[]): Item[] {
  return filterUniqueRecords(records, ({ id }) => id);
}

/**
 * Applies the unique constraints that the app relies on. `duplicatedKeys` names the collections that broke one.
 * References and the commitment count are not checked, because corrupt storage can break both and the app handles that.
 */
export function removeDuplicates(data: UserData): {
  uniqueData: UserData;
  duplicatedKeys: CollectionKey[];
} {
  const lists = {
    commitments: filterUniqueIds(data.commitments),
    checkins: filterUniqueRecords(
      filterUniqueIds(data.checkins),
      ({ commitmentId, periodKey }) => `${periodKey} ${commitmentId}`,
    ),
    dayRecords: filterUniqueRecords(data.dayRecords, ({ date }) => date),
    reviews: filterUniqueRecords(
      filterUniqueIds(data.reviews),
      ({ weekKey }) => weekKey,
    ),
    journal: filterUniqueRecords(
      filterUniqueIds(data.journal),
      ({ kind, date }) => (kind === 'line' ? date : undefined),
    ),
    drafts: filterUniqueIds(data.drafts),
  };
  const listKeys = Object.keys(lists) as Array<keyof typeof lists>;
  return {
    uniqueData: { ...data, ...lists },
    duplicatedKeys: listKeys.filter(
      key => lists[key].length < data[key].length,
    ),
  };
}
