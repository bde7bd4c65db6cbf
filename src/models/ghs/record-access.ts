import { ByteReader } from './byte-reader';

const COMBINED_REPORT_OPCODE = 0x07;
const RESPONSE_OPCODES = { resultCode: 0x06, recordsSent: 0x08 } as const;
const RESULT_CODES = { operatorNotSupported: 0x04, noRecords: 0x06 } as const;

export const REPORT_LAST_RECORD = Uint8Array.of(COMBINED_REPORT_OPCODE, 0x06);
export const REPORT_ALL_RECORDS = Uint8Array.of(COMBINED_REPORT_OPCODE, 0x01);

export type ReportResponse =
  | { kind: 'recordsSent'; recordCount: number }
  | { kind: 'operatorNotSupported' }
  | { kind: 'refused'; resultCode: number }
  /** The response to a request other than a combined report. */
  | { kind: 'unrelated' };

/** Decodes an indication of the Record Access Control Point. */
export function decodeReportResponse(bytes: Uint8Array): ReportResponse {
  const reader = new ByteReader(bytes);
  const opcode = reader.readUnsigned(1);
  // The operator of a response is always null.
  reader.readBytes(1);
  if (opcode === RESPONSE_OPCODES.recordsSent) {
    return { kind: 'recordsSent', recordCount: reader.readUnsigned(4) };
  }
  if (opcode !== RESPONSE_OPCODES.resultCode) return { kind: 'unrelated' };
  if (reader.readUnsigned(1) !== COMBINED_REPORT_OPCODE) return { kind: 'unrelated' };

  const resultCode = reader.readUnsigned(1);
  if (resultCode === RESULT_CODES.noRecords) return { kind: 'recordsSent', recordCount: 0 };
  if (resultCode === RESULT_CODES.operatorNotSupported) return { kind: 'operatorNotSupported' };
  return { kind: 'refused', resultCode };
}
