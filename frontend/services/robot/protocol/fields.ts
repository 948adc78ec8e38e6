const BYTE_LENGTHS = { i8: 1, u8: 1, u16: 2, u32: 4 };

/** A little-endian integer with an inclusive range. */
interface IntegerField {
  type: keyof typeof BYTE_LENGTHS;
  min: number;
  max: number;
}

/** A `u8` that holds the index of a value. */
type EnumField = readonly string[];

/** A frame's fields, in wire order. */
type Layout = Record<string, IntegerField | EnumField>;

export type FieldValues<L extends Layout> = {
  -readonly [Name in keyof L]: L[Name] extends EnumField ? L[Name][number] : number;
};

export const U8: IntegerField = { type: 'u8', min: 0, max: 0xff };
export const U16: IntegerField = { type: 'u16', min: 0, max: 0xffff };
export const U32: IntegerField = { type: 'u32', min: 0, max: 0xffffffff };

/** @throws RangeError if a value is outside its field's range. */
export function encodeFields<L extends Layout>(layout: L, values: FieldValues<L>): Uint8Array {
  const bytes = Object.entries(layout).flatMap(([name, field]) => {
    const value = values[name];
    const integer = 'type' in field ? Number(value) : field.indexOf(String(value));
    const integerField = toIntegerField(field);
    assertInRange(name, integerField, integer);
    const byteLength = BYTE_LENGTHS[integerField.type];
    return Array.from({ length: byteLength }, (_, index) => (integer >>> (8 * index)) & 0xff);
  });
  return Uint8Array.from(bytes);
}

/**
 * Ignores trailing bytes.
 * @throws RangeError if `bytes` is too short or a value is outside its field's range.
 */
export function decodeFields<L extends Layout>(layout: L, bytes: Uint8Array): FieldValues<L> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  const entries = Object.entries(layout).map(([name, field]) => {
    const integerField = toIntegerField(field);
    const endOffset = offset + BYTE_LENGTHS[integerField.type];
    if (endOffset > bytes.length) {
      throw new RangeError(`${name} needs a frame of ${endOffset} bytes, got ${bytes.length}`);
    }
    const integer = readInteger(view, offset, integerField);
    assertInRange(name, integerField, integer);
    offset = endOffset;
    return [name, 'type' in field ? integer : field[integer]];
  });
  return Object.fromEntries(entries) as FieldValues<L>;
}

function toIntegerField(field: IntegerField | EnumField): IntegerField {
  return 'type' in field ? field : { ...U8, max: field.length - 1 };
}

function readInteger(view: DataView, offset: number, { type }: IntegerField): number {
  switch (type) {
    case 'i8':
      return view.getInt8(offset);
    case 'u8':
      return view.getUint8(offset);
    case 'u16':
      return view.getUint16(offset, true);
    case 'u32':
      return view.getUint32(offset, true);
  }
}

function assertInRange(name: string, { min, max }: IntegerField, value: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer in [${min}, ${max}], got ${value}`);
  }
}
