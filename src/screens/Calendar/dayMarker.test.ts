import { parseLocalDate } from '../../../libs/core/date/localDate';
import { getLiturgicalDay } from '../../../libs/core/liturgy/liturgicalDay';
import { getDayMarker } from './dayMarker';

it.each([
  ['Christmas', '2025-12-25', 'holyDay'],
  ['Easter Sunday', '2025-04-20', 'solemnity'],
  ['All Saints on a Saturday', '2025-11-01', 'solemnity'],
  ['Good Friday', '2025-04-18', 'fastDay'],
  ['Easter Monday', '2025-04-21', null],
  ['a Sunday in Ordinary Time', '2025-07-13', null],
])('classifies %s (%s) in the United States as %s', (_name, date, expected) => {
  expect(
    getDayMarker(getLiturgicalDay(parseLocalDate(date), 'united-states')),
  ).toBe(expected);
});
