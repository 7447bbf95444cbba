import { z } from 'zod';
import { hashText } from '@/core/hash';

const PLAIN_FORMAT = 1;
const VALUE_KEY = '"value":';

const envelopeSchema = z.object({
  format: z.int(),
  checksum: z.int().optional(),
  value: z.unknown(),
});

/** A smaller form of a large value, with a format version of its own. */
export interface Packing<Value, Packed = unknown> {
  format: number;
  pack(value: Value): Packed;
  unpack(packed: Packed): Value;
}

/** Where one record is kept, and its shape. */
export interface Slot<Value> {
  key: string;
  /** Names the record in a message: "your profile". */
  label: string;
  schema: z.ZodType<Value>;
  /** What it reads as when it is missing or damaged. */
  empty: Value;
  /** Written twice, because other records can't be found without it. */
  hasSpare?: true;
  /** For a value too large to check on each read. Only valid ones are written, with a checksum. */
  packing?: Packing<Value>;
}

export function encode<Value>(value: Value, { packing }: Slot<Value>): string {
  if (!packing) return JSON.stringify({ format: PLAIN_FORMAT, value });
  const json = JSON.stringify(packing.pack(value));
  return `{"format":${packing.format},"checksum":${hashText(json)},${VALUE_KEY}${json}}`;
}

function isAsWritten(text: string, checksum?: number): boolean {
  if (checksum === undefined) return false;
  return checksum === hashText(text.slice(text.indexOf(VALUE_KEY) + VALUE_KEY.length, -1));
}

/** Undefined for a missing or damaged record. */
export function decode<Value>(
  text: string | null,
  { schema, packing }: Slot<Value>,
): Value | undefined {
  if (text === null) return undefined;
  try {
    const { format, checksum, value: stored } = envelopeSchema.parse(JSON.parse(text));
    if (format <= (packing?.format ?? PLAIN_FORMAT)) {
      const value = format === packing?.format ? packing.unpack(stored) : stored;
      return isAsWritten(text, checksum) ? (value as Value) : schema.parse(value);
    }
  } catch {
    return undefined;
  }
  throw new Error('A newer version of Tapoff saved this. Update the app to open it.');
}
