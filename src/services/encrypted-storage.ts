import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Services } from './services';

/** Change this with the shape of any stored value, and keep reading queue entries of older versions. */
const FORMAT_PREFIX = 'v1:';

// expo-crypto's defaults. The 12 bytes of the IV are exactly 16 characters of base64.
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

export type StorageServices = Pick<Services, 'secureStorage' | 'bulkStorage'>;

export type EncryptedStorage = {
  listNames(): Promise<string[]>;
  /** Null if the entry is absent, unreadable or in an unknown format. Rejects if the key is locked. */
  read<Value>(name: string): Promise<Value | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Deletes the key and every entry. */
  destroy(): Promise<void>;
};

// On Android, fromCombined accepts only bytes, and decoding base64 in JavaScript slows the start.
function parseSealedData(base64: string): AESSealedData {
  const iv = base64.slice(0, IV_BASE64_LENGTH);
  return AESSealedData.fromParts(iv, base64.slice(IV_BASE64_LENGTH), TAG_BYTE_LENGTH);
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/**
 * JSON values in bulk storage, sealed with AES-256-GCM under a key in secure storage. The entry's
 * name is authenticated too, so that ciphertext copied to another name does not decrypt.
 */
export function createEncryptedStorage(
  { secureStorage, bulkStorage }: StorageServices,
  namespace: string,
): EncryptedStorage {
  const keyName = `${namespace}.key`;
  const entryPrefix = `${namespace}/`;
  let cachedKey: Promise<AESEncryptionKey> | null = null;

  async function loadOrCreateKey(): Promise<AESEncryptionKey> {
    const encodedKey = await secureStorage.getItem(keyName);
    if (encodedKey) return AESEncryptionKey.import(encodedKey, 'hex');
    const key = await AESEncryptionKey.generate();
    await secureStorage.setItem(keyName, await key.encoded('hex'));
    return key;
  }

  function getKey(): Promise<AESEncryptionKey> {
    cachedKey ??= loadOrCreateKey().catch((error: unknown) => {
      cachedKey = null;
      throw error;
    });
    return cachedKey;
  }

  async function listNames(): Promise<string[]> {
    return (await bulkStorage.getAllKeys())
      .filter((key) => key.startsWith(entryPrefix))
      .map((key) => key.slice(entryPrefix.length));
  }

  async function read<Value>(name: string): Promise<Value | null> {
    const key = await getKey();
    try {
      const stored = await bulkStorage.getItem(entryPrefix + name);
      if (!stored?.startsWith(FORMAT_PREFIX)) return null;
      const sealed = parseSealedData(stored.slice(FORMAT_PREFIX.length));
      const plaintext = await aesDecryptAsync(sealed, key, { additionalData: encodeText(name) });
      return JSON.parse(new TextDecoder().decode(plaintext)) as Value;
    } catch {
      return null;
    }
  }

  async function write(name: string, value: unknown): Promise<void> {
    const sealed = await aesEncryptAsync(encodeText(JSON.stringify(value)), await getKey(), {
      additionalData: encodeText(name),
    });
    await bulkStorage.setItem(
      entryPrefix + name,
      FORMAT_PREFIX + (await sealed.combined('base64')),
    );
  }

  function remove(name: string): Promise<void> {
    return bulkStorage.removeItem(entryPrefix + name);
  }

  async function destroy(): Promise<void> {
    cachedKey = null;
    try {
      await secureStorage.removeItem(keyName);
    } finally {
      await Promise.all((await listNames()).map(remove));
    }
  }

  return { listNames, read, write, remove, destroy };
}
