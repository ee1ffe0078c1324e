import { DEFAULT_DATE } from './builders';

export function buildLongEntry(overrides = {}) {
  return {
    id: 'neighbor',
    date: '2025-07-13',
    kind: 'long',
    title: 'Who is my neighbor',
    body: 'I own a mower.',
    createdAt: '2025-07-13T12:00:00.000Z',
    updatedAt: '2025-07-13T12:00:00.000Z',
    ...overrides,
  };
}

export function buildLineEntry(date = DEFAULT_DATE, body = 'Quiet day.') {
  const timestamp = `${date}T08:00:00.000Z`;
  return {
    id: `entry-${date}`,
    date,
    kind: 'line',
    body,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function buildLongDraft(overrides = {}) {
  return {
    id: 'walk',
    date: DEFAULT_DATE,
    kind: 'long',
    title: 'A walk',
    body: 'The long way home.',
    ...overrides,
  };
}

export function buildLineDraft(date = DEFAULT_DATE, body = 'Half a thought') {
  return { id: `line:${date}`, date, kind: 'line', title: '', body };
}
