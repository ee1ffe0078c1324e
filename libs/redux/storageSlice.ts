import { createSlice } from '@reduxjs/toolkit';
import type { StorageStatus } from '../persistence/repository';
import { dataLoaded } from './dataSlice';

export const HEALTHY_STORAGE_STATUS: StorageStatus = {
  unreadableKeys: [],
  corruptKeys: [],
  hasNewerSchemaVersion: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState: { isLoaded: false, status: HEALTHY_STORAGE_STATUS },
  reducers: {
    corruptionAcknowledged: state => {
      state.status.corruptKeys = [];
    },
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, (_state, action) => ({
      isLoaded: true,
      status: action.payload.status,
    }));
  },
});

export const { corruptionAcknowledged } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
