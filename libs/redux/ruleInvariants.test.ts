import fc from 'fast-check';
import { loadStore } from '../../test/loadStore';
import { ChangeRejectedError } from '../common/changeRejectedError';
import { FREQUENCIES, REVIEW_CHOICES } from '../common/models';
import { addDays } from '../core/date/localDate';
import { getMonthStart } from '../core/date/monthGrid';
import { getPeriodKey, listPeriods } from '../core/date/period';
import { saveReview } from './review';
import {
  saveCheckInToggle,
  saveCommitmentArchival,
  saveCommitmentEdit,
  saveNewCommitment,
  selectActiveCommitments,
  selectEvidence,
} from './rule';

const inputArbitrary = fc.record({
  text: fc.string({ unit: 'grapheme', maxLength: 12 }),
  frequency: fc.constantFrom(...FREQUENCIES),
});

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'edit',
    'archive',
    'review',
    'checkIn',
    'checkIn',
    'checkIn',
  ),
  dayOffset: fc.oneof(
    fc.constantFrom(-1, 0, 0, 1, 1),
    fc.integer({ min: -10, max: 40 }),
  ),
  isWriteFailing: fc.constantFrom(false, false, false, false, true),
  commitmentIndex: fc.nat(4),
  periodIndex: fc.nat(2),
  input: inputArbitrary,
  decisions: fc.array(
    fc.record({
      choice: fc.constantFrom(...REVIEW_CHOICES),
      replacement: inputArbitrary,
    }),
    { maxLength: 3 },
  ),
  additions: fc.array(inputArbitrary, { maxLength: 2 }),
});

function createThunk(step, activeCommitments, today) {
  const { id, frequency } =
    activeCommitments[step.commitmentIndex % activeCommitments.length];
  switch (step.type) {
    case 'add':
      return saveNewCommitment(step.input);
    case 'edit':
      return saveCommitmentEdit(id, step.input);
    case 'archive':
      return saveCommitmentArchival(id);
    case 'review':
      return saveReview({
        decisions: step.decisions.map((decision, index) => ({
          ...decision,
          commitmentId: activeCommitments[index].id,
        })),
        additions: step.additions,
      });
    case 'checkIn':
      return saveCheckInToggle(
        id,
        listPeriods(frequency, '2020-01-01', today, 3)[step.periodIndex].key,
      );
  }
}

function rethrowUnexpectedError(error) {
  if (
    !(error instanceof ChangeRejectedError) &&
    error.message !== 'simulated write failure'
  ) {
    throw error;
  }
}

/** Calls `checkInvariant` after each step of seeded random sequences. */
function assertAfterEachStep(checkInvariant) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async steps => {
      const { store, storage, clock } = await loadStore({ date: '2026-12-20' });
      for (const step of steps) {
        const today = addDays(clock.getLocalDate(), step.dayOffset);
        clock.setDate(today);
        storage.failingWriteCount = Number(step.isWriteFailing);
        await store
          .dispatch(
            createThunk(step, selectActiveCommitments(store.getState()), today),
          )
          .catch(rethrowUnexpectedError);
        await checkInvariant({ state: store.getState(), storage, today });
      }
    },
  );
  return fc.assert(property, { seed: 20270109, numRuns: 60 });
}

/** Counts the kept check-ins of the last 7 days, 4 weeks or 3 months by key range, independently of `listEvidence`. */
function countKeptCheckIns(checkIns, { id, frequency }, today) {
  const firstDates = {
    daily: addDays(today, -6),
    weekly: addDays(today, -21),
    monthly: getMonthStart(today, -2),
  };
  const firstKey = getPeriodKey(frequency, firstDates[frequency]);
  const lastKey = getPeriodKey(frequency, today);
  return checkIns.filter(
    ({ commitmentId, periodKey, kept }) =>
      commitmentId === id &&
      kept &&
      periodKey >= firstKey &&
      periodKey <= lastKey,
  ).length;
}

it('keeps 3 to 5 commitments active', () =>
  assertAfterEachStep(({ state }) => {
    expect([3, 4, 5]).toContain(selectActiveCommitments(state).length);
  }));

it('never counts more kept periods than the window has, and counts exactly the stored ones', () =>
  assertAfterEachStep(({ state, storage, today }) => {
    const checkIns = storage.readJson('checkins');
    for (const evidence of selectEvidence(state, today)) {
      const { commitment, keptCount, periods } = evidence;
      expect(keptCount).toBeLessThanOrEqual(periods.length);
      expect(keptCount).toBe(countKeptCheckIns(checkIns, commitment, today));
    }
  }));

it('stores one check-in per commitment and period', () =>
  assertAfterEachStep(({ state }) => {
    const keys = state.data.checkins.map(
      ({ commitmentId, periodKey }) => `${commitmentId} ${periodKey}`,
    );
    expect(keys).toEqual([...new Set(keys)]);
  }));

it('stores no check-in from before its commitment started', () =>
  assertAfterEachStep(({ state: { data } }) => {
    for (const { commitmentId, periodKey } of data.checkins) {
      const { frequency, startDate } = data.commitments.find(
        ({ id }) => id === commitmentId,
      );
      expect(periodKey >= getPeriodKey(frequency, startDate)).toBe(true);
    }
  }));

it('keeps the stored state equal to the state in memory', () =>
  assertAfterEachStep(async ({ state, storage }) => {
    const { store: relaunchedStore } = await loadStore({ storage });
    expect(relaunchedStore.getState()).toEqual(state);
  }));

it('stores no counter with commitments, check-ins or reviews', () =>
  assertAfterEachStep(({ storage }) => {
    const storedValues = ['commitments', 'checkins', 'reviews']
      .flatMap(key => storage.readJson(key))
      .flatMap(Object.values);
    expect(storedValues.filter(value => typeof value === 'number')).toEqual([]);
  }));
