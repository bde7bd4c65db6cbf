import type { QueueEntry } from '@/models/write-queue';
import { createEncryptedStorage, type StorageServices } from '@/services/encrypted-storage';

import type { StoredQueue } from '../slices/lifecycle';

type EntryKey = Pick<QueueEntry, 'authorId' | 'id'>;

export type QueueStorage = {
  load(authorId: string): Promise<StoredQueue>;
  save(entry: QueueEntry): Promise<void>;
  remove(entry: EntryKey): Promise<void>;
  /** The entries of all authors that are waiting or unreadable. A refused one has been sent. */
  countUnsentEntries(): Promise<number>;
};

function getEntryName({ authorId, id }: EntryKey): string {
  return `${authorId}/${id}`;
}

/**
 * The writes of every author on this phone. Its key survives sign-out. Each write is an entry of
 * its own, so that a damaged one does not affect the others.
 */
export function createQueueStorage(services: StorageServices): QueueStorage {
  const storage = createEncryptedStorage(services, 'queue');

  async function load(authorId: string): Promise<StoredQueue> {
    const authorPrefix = getEntryName({ authorId, id: '' });
    const names = (await storage.listNames()).filter((name) => name.startsWith(authorPrefix));
    const queue: StoredQueue = { entries: [], unreadableEntryIds: [] };
    for (const name of names) {
      const entry = await storage.read<QueueEntry>(name);
      if (entry) queue.entries.push(entry);
      else queue.unreadableEntryIds.push(name.slice(authorPrefix.length));
    }
    queue.entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    return queue;
  }

  async function countUnsentEntries(): Promise<number> {
    const entries = await Promise.all(
      (await storage.listNames()).map((name) => storage.read<QueueEntry>(name).catch(() => null)),
    );
    return entries.filter((entry) => !entry?.refusal).length;
  }

  return {
    load,
    save: (entry) => storage.write(getEntryName(entry), entry),
    remove: (entry) => storage.remove(getEntryName(entry)),
    countUnsentEntries,
  };
}
