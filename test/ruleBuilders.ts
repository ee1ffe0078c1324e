import { buildCommitment } from './builders';

export function buildArchivedCommitment({
  endDate = '2025-04-20',
  ...overrides
}: Record<string, string> = {}) {
  return buildCommitment({
    id: 'shower',
    text: 'Cold shower',
    status: 'archived',
    archivedAt: `${endDate}T12:00:00.000Z`,
    endDate,
    ...overrides,
  });
}
