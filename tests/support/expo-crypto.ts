/** The part of expo-crypto that the app uses, with real AES-256-GCM from Node. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

type Options = { additionalData: Uint8Array };

export class AESEncryptionKey {
  constructor(readonly bytes: Buffer) {}

  static async generate() {
    return new AESEncryptionKey(randomBytes(32));
  }

  static async import(encoded: string, encoding: 'hex' | 'base64') {
    return new AESEncryptionKey(Buffer.from(encoded, encoding));
  }

  async encoded(encoding: 'hex' | 'base64') {
    return this.bytes.toString(encoding);
  }
}

export class AESSealedData {
  constructor(readonly bytes: Buffer) {}

  static fromParts(iv: string, ciphertextWithTag: string, tagLength: number) {
    const ivBytes = Buffer.from(iv, 'base64');
    if (ivBytes.length !== IV_LENGTH || tagLength !== TAG_LENGTH) {
      throw new Error(`Unexpected lengths: iv ${ivBytes.length}, tag ${tagLength}`);
    }
    return new AESSealedData(Buffer.concat([ivBytes, Buffer.from(ciphertextWithTag, 'base64')]));
  }

  async combined(encoding: 'base64') {
    return this.bytes.toString(encoding);
  }
}

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: AESEncryptionKey,
  options: Options,
) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv).setAAD(options.additionalData);
  return new AESSealedData(
    Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(
  { bytes }: AESSealedData,
  key: AESEncryptionKey,
  options: Options,
) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH))
    .setAAD(options.additionalData)
    .setAuthTag(bytes.subarray(-TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
  return Uint8Array.from(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
