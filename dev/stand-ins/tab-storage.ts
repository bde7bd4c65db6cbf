import type { BulkStorage } from '@/services/services';

/** Storage that belongs to one browser tab and survives a reload, so that each tab is a phone. */
export function createTabStorage(namespace: string): BulkStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
