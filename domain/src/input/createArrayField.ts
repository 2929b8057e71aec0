import { array, type AnyObject, type ArraySchema, type ISchema } from 'yup';

import { createRule } from './fields';

/** Skips the items of an array over `maxLength`: validating tens of thousands of them blocks the event loop for seconds. */
export function createArrayField<Item>(itemField: ISchema<Item>, maxLength: number): ArraySchema<Item[], AnyObject> {
  const isWithinLimit = (items: unknown[]): boolean => items.length <= maxLength;
  return array<AnyObject, Item>()
    .typeError('invalid')
    .required('required')
    .test(createRule('tooLarge', isWithinLimit, maxLength))
    .when([], (_values, field, { value }) =>
      Array.isArray(value) && isWithinLimit(value) ? field.of(itemField) : field,
    );
}
