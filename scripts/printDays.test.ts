import { spawnSync } from 'node:child_process';

const VALID_OPTIONS = {
  region: 'united-states',
  'life-stage': 'father',
  'start-date': '2025-03-04',
  'end-date': '2025-03-05',
};

function runPrintDays(options) {
  const args = Object.entries({ ...VALID_OPTIONS, ...options })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `--${name}=${value}`);
  return spawnSync('npm', ['run', '-s', 'print-days', '--', ...args], {
    encoding: 'utf8',
  });
}

describe('print-days', () => {
  it('prints one JSON object per date', () => {
    const lines = runPrintDays({}).stdout.trim().split('\n');

    expect(lines.map(line => JSON.parse(line))).toMatchObject([
      { date: '2025-03-04', title: 'Feria', celebrationId: null },
      {
        date: '2025-03-05',
        title: 'Ash Wednesday',
        penanceType: 'fastAndAbstinence',
      },
    ]);
  });

  it.each([
    [
      { 'life-stage': undefined },
      '--life-stage must be one of youngMan, husband, father, received no value',
    ],
    [
      { 'start-date': '2025-02-30' },
      '--start-date must be an existing date that matches YYYY-MM-DD, received "2025-02-30"',
    ],
    [
      { 'end-date': '2025-03-03' },
      '--end-date must be on or after --start-date 2025-03-04, received "2025-03-03"',
    ],
  ])('rejects %p', (options, expected) => {
    expect(runPrintDays(options)).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining(expected),
    });
  });
});
