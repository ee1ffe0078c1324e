import type { Storage } from '../libs/common/services';

/** Restores the previous values when a write exceeds the quota, because `multiSet` must be atomic. */
async function multiSet(entries: Record<string, string>): Promise<void> {
  const previousEntries = Object.entries<string>(localStorage).filter(
    ([key]) => key in entries,
  );
  try {
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    );
  } catch (error) {
    Object.keys(entries).forEach(key => localStorage.removeItem(key));
    previousEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    throw error;
  }
}

export const browserStorage: Storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  multiSet,
  multiRemove: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};
