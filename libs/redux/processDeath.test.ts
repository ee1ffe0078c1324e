import {
  buildProfile,
  buildRule,
  buildUserData,
  DEFAULT_DATE,
} from '../../test/builders';
import { FakeStorage } from '../../test/fakes/fakeStorage';
import { buildLongDraft, buildLongEntry } from '../../test/journalBuilders';
import { loadStore } from '../../test/loadStore';
import {
  createChunkedStorage,
  MAX_CHUNK_LENGTH,
} from '../persistence/chunkedStorage';
import { restoreBackup } from './backup';
import { pinDailyAction, saveActionToggle } from './dailyAction';
import {
  deleteEntry,
  discardDraft,
  saveEntry,
  writePendingDrafts,
} from './journal';
import { draftEdited } from './pendingDraftsSlice';
import { saveLifeStage, saveOnboarding } from './profile';
import { saveReview } from './review';
import {
  saveCheckInToggle,
  saveCommitmentArchival,
  saveCommitmentEdit,
  saveNewCommitment,
  saveRule,
} from './rule';
import { saveSettings } from './settings';
import { acknowledgeCorruption, deleteAllData } from './storage';

const WALK = { text: 'Walk', frequency: 'weekly' };

const OPERATIONS = {
  saveOnboarding: saveOnboarding({
    lifeStage: 'husband',
    calendarRegion: 'canada',
    rule: buildRule(5),
  }),
  saveLifeStage: saveLifeStage('husband'),
  saveSettings: saveSettings({ themePreference: 'dark' }),
  pinDailyAction: pinDailyAction(DEFAULT_DATE),
  saveActionToggle: saveActionToggle(DEFAULT_DATE),
  saveCheckInToggle: saveCheckInToggle('offering', DEFAULT_DATE),
  saveNewCommitment: saveNewCommitment(WALK),
  saveCommitmentEdit: saveCommitmentEdit('offering', WALK),
  saveCommitmentArchival: saveCommitmentArchival('offering'),
  saveRule: saveRule(buildRule(5)),
  saveReview: saveReview({
    decisions: [{ commitmentId: 'offering', choice: 'drop' }],
    additions: [WALK],
  }),
  writePendingDrafts: dispatch => {
    dispatch(draftEdited(buildLongDraft({ body: 'Edited.' })));
    return dispatch(writePendingDrafts());
  },
  saveEntry: saveEntry(buildLongDraft()),
  discardDraft: discardDraft('walk'),
  deleteEntry: deleteEntry('neighbor'),
  restoreBackup: restoreBackup({
    data: buildUserData({ profile: buildProfile({ lifeStage: 'husband' }) }),
    corruptData: {},
  }),
  acknowledgeCorruption: acknowledgeCorruption(),
  deleteAllData: deleteAllData(),
};

/** Returns storage with a chunked journal, a draft and a corrupt collection. */
async function createStorage() {
  const storage = new FakeStorage(
    buildUserData({
      commitments: buildRule(4),
      drafts: [buildLongDraft()],
      reviews: '[{',
    }),
  );
  const journal = [buildLongEntry({ body: 'a'.repeat(MAX_CHUNK_LENGTH) })];
  await createChunkedStorage(storage).setItem(
    'journal',
    JSON.stringify(journal),
  );
  return storage;
}

/** Returns what a launch would read from `rawEntries`. */
async function readStoredValues(rawEntries) {
  const storage = createChunkedStorage(new FakeStorage(rawEntries));
  const keys = await storage.getAllKeys();
  return Object.fromEntries(
    await Promise.all(keys.map(async key => [key, await storage.getItem(key)])),
  );
}

/** Lists what a process death would leave before the first write of `thunk` and after each one. */
async function listStoredStates(thunk) {
  const { store, storage } = await loadStore({
    storage: await createStorage(),
  });
  const snapshots = [Object.fromEntries(storage.values)];
  for (const methodName of ['multiSet', 'multiRemove']) {
    jest.spyOn(storage, methodName).mockImplementation(async argument => {
      await FakeStorage.prototype[methodName].call(storage, argument);
      snapshots.push(Object.fromEntries(storage.values));
    });
  }
  await store.dispatch(thunk);
  return Promise.all(snapshots.map(readStoredValues));
}

it.each(Object.entries(OPERATIONS))(
  '%s exposes only the old state and the new one to a process death',
  async (_name, thunk) => {
    const states = await listStoredStates(thunk);

    expect(new Set(states.map(state => JSON.stringify(state))).size).toBe(2);
  },
);
