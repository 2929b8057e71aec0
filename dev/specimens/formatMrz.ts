import { computeCheckDigit, type DocumentFields } from '@qafila/domain';

function appendCheckDigit(field: string): string {
  return field + computeCheckDigit(field);
}

function formatDate(date: string): string {
  return appendCheckDigit(date.slice(2).replaceAll('-', ''));
}

function formatName({ surname, givenNames }: DocumentFields, length: number): string {
  return `${surname}<<${givenNames}`.replaceAll(' ', '<').padEnd(length, '<').slice(0, length);
}

function formatDatesAndSex({ birthDate, sex, expiryDate }: DocumentFields): string {
  return formatDate(birthDate) + sex.replace('X', '<') + formatDate(expiryDate);
}

function formatTd3Lines(fields: DocumentFields): string[] {
  const number = appendCheckDigit(fields.number.padEnd(9, '<'));
  const compositeDigit = computeCheckDigit(number + formatDate(fields.birthDate) + formatDate(fields.expiryDate));
  return [
    `P<${fields.nationality}${formatName(fields, 39)}`,
    `${number}${fields.nationality}${formatDatesAndSex(fields)}`.padEnd(43, '<') + compositeDigit,
  ];
}

function formatTd1Lines(fields: DocumentFields): string[] {
  const overflow = fields.number.slice(9);
  const number = fields.number.slice(0, 9).padEnd(9, '<') + (overflow && `<${overflow}`);
  const numberField = appendCheckDigit(number).padEnd(25, '<');
  const compositeDigit = computeCheckDigit(numberField + formatDate(fields.birthDate) + formatDate(fields.expiryDate));
  return [
    `I<${fields.nationality}${numberField}`,
    `${formatDatesAndSex(fields)}${fields.nationality}`.padEnd(29, '<') + compositeDigit,
    formatName(fields, 30),
  ];
}

/** Returns the machine-readable zone of a passport (TD3) or an ID card (TD1). */
export function formatMrz(fields: DocumentFields): string {
  return (fields.type === 'passport' ? formatTd3Lines(fields) : formatTd1Lines(fields)).join('\n');
}
