import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../../libs/common/services';
import { getDateInTimeZone } from '../../libs/core/date/timeZone';

export const clock: Clock = {
  getTimestamp: () => new Date().toISOString(),
  // `getTimeZone` queries the operating system on every call, so it reflects a change of zone.
  getLocalDate: () => getDateInTimeZone(new Date(), getTimeZone()),
};
