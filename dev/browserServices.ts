import { v4 as generateUuid } from 'uuid';
import type { LocalDate } from '../libs/common/dateTypes';
import type { Services } from '../libs/common/services';
import { getDateInTimeZone } from '../libs/core/date/timeZone';
import { browserBackupFileReader, browserExporter } from './browserFiles';
import { browserStorage } from './browserStorage';
import type { PreviewOptions } from './previewOptions';
import { type Scenario, SCENARIOS } from './scenarios';

function getBrowserDate(): LocalDate {
  return getDateInTimeZone(
    new Date(),
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
}

export function createBrowserServices({
  scenario: scenarioName,
  date,
  lifeStage,
  region,
}: PreviewOptions): Services {
  const scenario: Scenario | undefined =
    scenarioName && SCENARIOS[scenarioName];
  const fixedDate = date ?? scenario?.getDate?.(getBrowserDate());
  const today = fixedDate ?? getBrowserDate();
  return {
    storage: scenario
      ? scenario.createStorage({ today, lifeStage, region })
      : browserStorage,
    exporter: browserExporter,
    backupFileReader: browserBackupFileReader,
    clock: {
      getLocalDate: () => fixedDate ?? getBrowserDate(),
      getTimestamp: () => {
        const [utcDate, utcTime] = new Date().toISOString().split('T');
        return `${fixedDate ?? utcDate}T${utcTime}`;
      },
    },
    haptics: { triggerLightImpact: () => undefined },
    generateId: () => generateUuid(),
    getCountryCode: () => navigator.language.split('-')[1] ?? '',
  };
}
