import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../common/dateTypes';
import { getLiturgicalDay } from '../core/liturgy/liturgicalDay';
import { selectSettings } from './settings';
import type { RootState } from './store';

export const selectLiturgicalDay = createSelector(
  [
    (_state: RootState, date: LocalDate) => date,
    (state: RootState) => selectSettings(state).calendarRegion,
  ],
  getLiturgicalDay,
);
