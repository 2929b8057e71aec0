import { createRule, createStringField, type Field } from '../input';

/** A UUID and the type's extension. A key is also a file name, and iOS chooses an audio decoder by the extension. */
const FILE_KEY_PATTERN = /^[0-9a-f-]{36}\.[a-z0-9]{3,4}$/;

export function isFileKey(text: string): boolean {
  return FILE_KEY_PATTERN.test(text);
}

export function createFileKeyField(): Field<string> {
  return createStringField((text) => text).test(createRule('invalid', isFileKey));
}
