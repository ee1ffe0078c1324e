import { createSlice } from '@reduxjs/toolkit';
import type { StorageStatus } from '../persistence/repository';
import { dataLoaded } from './dataSlice';

export const HEALTHY_STORAGE_STATUS: StorageStatus = {
  unreadableKeys: [],
  damagedKeys: [],
  hasNewerSchemaVersion: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState: { isLoaded: false, status: HEALTHY_STORAGE_STATUS },
  reducers: {
    damageAcknowledged: state => {
      state.status.damagedKeys = [];
    },
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, (_state, action) => ({
      isLoaded: true,
      status: action.payload.status,
    }));
  },
});

export const { damageAcknowledged } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
