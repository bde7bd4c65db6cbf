export type MalformedReason =
  'truncated' | 'lengthMismatch' | 'unsupportedClass' | 'segmentGap' | 'incomplete';

export class MalformedDataError extends Error {
  readonly reason: MalformedReason;

  constructor(reason: MalformedReason, message: string) {
    super(message);
    this.name = 'MalformedDataError';
    this.reason = reason;
  }
}

/** Reads little-endian fields in sequence. Throws `MalformedDataError` past the end. */
export class ByteReader {
  offset = 0;
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(byteCount: number): Uint8Array {
    if (byteCount > this.remainingCount) {
      const message = `Expected ${byteCount} bytes at offset ${this.offset}, got ${this.remainingCount}`;
      throw new MalformedDataError('truncated', message);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  /** Uses arithmetic, because bitwise operators would truncate a 48-bit field to 32 bits. */
  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readSigned(byteCount: number): number {
    const value = this.readUnsigned(byteCount);
    const valueCount = 256 ** byteCount;
    return value < valueCount / 2 ? value : value - valueCount;
  }

  /** Reads a one-byte count and that many items. */
  readList<Item>(readItem: () => Item): Item[] {
    return Array.from({ length: this.readUnsigned(1) }, readItem);
  }
}

export function isBitSet(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}

/** Returns null if `decode` finds its data malformed. */
export function decodeOrNull<Value>(decode: () => Value): Value | null {
  try {
    return decode();
  } catch (error) {
    if (error instanceof MalformedDataError) return null;
    throw error;
  }
}
