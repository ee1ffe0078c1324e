import { getLiturgicalDay } from '../liturgy/liturgicalDay';
import { getDailyAction } from './dailyAction';

function getActionForDate(date, overrides = {}) {
  return getDailyAction({
    day: getLiturgicalDay(date, 'united-states'),
    lifeStage: 'father',
    unkeptCommitmentIds: ['examen', 'rosary', 'confession'],
    ...overrides,
  });
}

describe('pool order', () => {
  it.each([
    ['Sunday', 'sunday', '2027-01-17'],
    ['Monday', 'weekday', '2027-01-11'],
    ['Tuesday', 'weekday', '2027-01-12'],
    ['Wednesday', 'commitment', '2027-01-13'],
    ['Thursday', 'weekday', '2027-01-14'],
    ['Friday', 'friday', '2027-01-15'],
    ['Saturday', 'weekday', '2027-01-16'],
    ['a Friday memorial without its own action', 'friday', '2027-02-05'],
  ])('on %s selects from the %s pool', (_, pool, date) => {
    expect(getActionForDate(date).action.pool).toBe(pool);
  });

  it.each([
    ['sunday', '2027-08-15', 'assumption_of_the_blessed_virgin_mary'],
    ['friday', '2027-03-19', 'joseph_spouse_of_mary'],
    ['commitment', '2027-02-10', 'ash_wednesday'],
    ['weekday', '2027-04-05', 'annunciation_of_the_lord'],
  ])('prefers the celebration to the %s pool', (_, date, celebrationId) => {
    expect(getActionForDate(date).action.celebrationId).toBe(celebrationId);
  });

  it.each([
    ['youngMan', 'celebration-08'],
    ['husband', 'celebration-09'],
    ['father', 'celebration-10'],
  ])('selects the Holy Family action for %s', (lifeStage, actionId) => {
    expect(getActionForDate('2027-12-26', { lifeStage }).action.id).toBe(
      actionId,
    );
  });

  it('throws when the pool is empty', () => {
    const goodFriday = getLiturgicalDay('2027-03-26', 'general');
    const day = { ...goodFriday, celebration: null };

    expect(() => getActionForDate(day.date, { day })).toThrow(
      'pool "friday" has no action for season "triduum" and lifeStage "father"',
    );
  });
});

describe('pool index', () => {
  it('advances by one each day in the weekday pool', () => {
    expect(
      ['2027-01-11', '2027-01-12'].map(
        date => getActionForDate(date).action.id,
      ),
    ).toEqual(['ordinary-02', 'ordinary-03']);
  });

  it('advances by one each week in a weekly pool', () => {
    expect(
      ['2027-01-15', '2027-01-22'].map(
        date => getActionForDate(date).action.id,
      ),
    ).toEqual(['friday-01', 'friday-02']);
  });

  it('wraps a negative day number', () => {
    expect(getActionForDate('1969-12-31').action.id).toBe('commitment-19');
  });
});

describe('commitment action', () => {
  it('rotates through unkeptCommitmentIds by week', () => {
    const dates = ['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03'];

    expect(dates.map(date => getActionForDate(date).commitmentId)).toEqual([
      'confession',
      'examen',
      'rosary',
      'confession',
    ]);
  });

  it('falls back to the weekday pool when unkeptCommitmentIds is empty', () => {
    expect(
      getActionForDate('2027-01-13', { unkeptCommitmentIds: [] }),
    ).toMatchObject({ action: { pool: 'weekday' }, commitmentId: undefined });
  });

  it.each([
    ['a Thursday', '2027-01-14'],
    ['Ash Wednesday', '2027-02-10'],
  ])('has no commitmentId on %s', (_, date) => {
    expect(getActionForDate(date).commitmentId).toBeUndefined();
  });
});

describe('pinning', () => {
  function getRecordedAction(dayRecord, overrides = {}) {
    const { action, ...rest } = getActionForDate(dayRecord.date, {
      dayRecord,
      ...overrides,
    });
    return { actionId: action.id, ...rest };
  }

  it('is not done without a dayRecord', () => {
    expect(getActionForDate('2027-01-11').isDone).toBe(false);
  });

  it('prefers the recorded action to the one for the date', () => {
    expect(
      getRecordedAction({
        date: '2027-01-15',
        actionId: 'friday-02',
        actionDone: false,
      }),
    ).toEqual({ actionId: 'friday-02', isDone: false });
  });

  it('keeps the recorded commitment after it is kept', () => {
    const dayRecord = {
      date: '2027-01-13',
      actionId: 'commitment-12',
      actionDone: false,
      commitmentId: 'rosary',
    };

    expect(getRecordedAction(dayRecord, { unkeptCommitmentIds: [] })).toEqual({
      actionId: 'commitment-12',
      commitmentId: 'rosary',
      isDone: false,
    });
  });

  it.each([
    ['replaces', false, 'celebration-08'],
    ['keeps', true, 'celebration-10'],
  ])(
    '%s an action that lifeStage hides when actionDone is %s',
    (_, actionDone, actionId) => {
      const dayRecord = {
        date: '2027-12-26',
        actionId: 'celebration-10',
        actionDone,
      };

      expect(getRecordedAction(dayRecord, { lifeStage: 'youngMan' })).toEqual({
        actionId,
        isDone: actionDone,
      });
    },
  );

  it('replaces an unknown actionId and keeps isDone', () => {
    expect(
      getRecordedAction({
        date: '2027-01-15',
        actionId: 'removed-01',
        actionDone: true,
        commitmentId: 'rosary',
      }),
    ).toEqual({ actionId: 'friday-01', isDone: true });
  });
});
