export { computeCheckDigit } from './checkDigit';
export * from './parseMrz';
