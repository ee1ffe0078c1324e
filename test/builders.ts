import { randomUUID } from 'node:crypto';

/** A Tuesday in Ordinary Time. */
export const DEFAULT_DATE = '2025-07-15';

export function buildProfile(overrides = {}) {
  return {
    lifeStage: 'father',
    onboardedAt: '2025-03-05T12:00:00.000Z',
    startDate: '2025-03-05',
    reviewWeekday: 0,
    ...overrides,
  };
}

export function buildSettings(overrides = {}) {
  return {
    schemaVersion: 1,
    calendarRegion: 'united-states',
    themePreference: 'system',
    ...overrides,
  };
}

export function buildCommitment(overrides = {}) {
  return {
    id: 'offering',
    text: 'Morning offering',
    frequency: 'daily',
    status: 'active',
    createdAt: '2025-03-05T12:00:00.000Z',
    startDate: '2025-03-05',
    ...overrides,
  };
}

/** Returns the first `count` of five commitments. The first three are daily, weekly and monthly. */
export function buildRule(count = 3, overrides = {}) {
  return [
    {},
    { id: 'rosary', text: 'Pray the Rosary', frequency: 'weekly' },
    { id: 'confession', text: 'Go to Confession', frequency: 'monthly' },
    { id: 'examen', text: 'Examen before bed' },
    { id: 'dinner', text: 'Phone away at dinner' },
  ]
    .slice(0, count)
    .map(fields => buildCommitment({ ...fields, ...overrides }));
}

export function buildCheckIns(commitmentId, periodKeys, overrides = {}) {
  return periodKeys.map(periodKey => ({
    id: `${commitmentId}:${periodKey}`,
    commitmentId,
    periodKey,
    kept: true,
    updatedAt: '2025-03-05T12:00:00.000Z',
    ...overrides,
  }));
}

/** Returns the data of a father in the United States with three commitments and no history. */
export function buildUserData(overrides = {}) {
  return {
    profile: buildProfile(),
    settings: buildSettings(),
    commitments: buildRule(),
    checkins: [],
    dayRecords: [],
    reviews: [],
    journal: [],
    drafts: [],
    ...overrides,
  };
}

export function buildContext(today = DEFAULT_DATE) {
  return {
    today,
    timestamp: `${today}T12:00:00.000Z`,
    generateId: () => randomUUID(),
  };
}
