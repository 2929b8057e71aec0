import {
  countCodePoints,
  createRule,
  createStringField,
  isEmailIdentifier,
  LIMITS,
  normalizeUnicode,
  parseEmail,
  parseIdentifier,
  parsePhone,
  type Field,
} from '../input';

/** A string that `parse` normalises with the value of the sibling field `region`. */
function createRegionalField(parse: (text: string, region?: string) => string | null): Field<string> {
  return createStringField((text) => text.trim()).when('region', ([region]: unknown[], field) =>
    field.transform((value: unknown) =>
      typeof value === 'string' ? (parse(value, typeof region === 'string' ? region : undefined) ?? value) : value,
    ),
  );
}

/** An e-mail address or a phone number. A national number needs a sibling field `region`. */
export function createIdentifierField(): Field<string> {
  return createRegionalField(parseIdentifier)
    .test(createRule('invalidEmail', (text: string) => !isEmailIdentifier(text) || parseEmail(text) !== null))
    .test(createRule('invalidIdentifier', (text: string) => isEmailIdentifier(text) || parsePhone(text) !== null));
}

/** A national number needs a sibling field `region`. */
export function createPhoneField(): Field<string> {
  return createRegionalField(parsePhone).test(createRule('invalidPhone', (text: string) => parsePhone(text) !== null));
}

export function createEmailField(): Field<string> {
  return createStringField((text) => parseEmail(text) ?? text.trim()).test(
    createRule('invalidEmail', (text: string) => parseEmail(text) !== null),
  );
}

/** NFKC makes a password independent of how a keyboard composes accented letters. */
export function createPasswordField(): Field<string> {
  const { passwordMaxLength } = LIMITS;
  return createStringField(normalizeUnicode).test(
    createRule('tooLong', (text: string) => countCodePoints(text) <= passwordMaxLength, passwordMaxLength),
  );
}

export function createNewPasswordField(): Field<string> {
  const { passwordMinLength } = LIMITS;
  return createPasswordField().test(
    createRule('tooShort', (text: string) => countCodePoints(text) >= passwordMinLength, passwordMinLength),
  );
}
