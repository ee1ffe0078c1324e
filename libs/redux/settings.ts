import { createSelector } from '@reduxjs/toolkit';
import type { Settings } from '../common/models';
import { SCHEMA_VERSION } from '../persistence/schemas';
import { commitChanges } from './commitChanges';
import type { AppThunk, RootState } from './store';

export const selectSettings = createSelector(
  [
    (state: RootState) => state.data.settings,
    (state: RootState) => state.deviceRegion,
  ],
  (settings, deviceRegion): Settings =>
    settings ?? {
      schemaVersion: SCHEMA_VERSION,
      calendarRegion: deviceRegion,
      themePreference: 'system',
    },
);

export function saveSettings(
  changes: Partial<Omit<Settings, 'schemaVersion'>>,
): AppThunk {
  return commitChanges(state => ({
    settings: { ...selectSettings(state), ...changes },
  }));
}
