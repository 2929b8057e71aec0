import { ar } from './ar';
import { en } from './en';
import { id } from './id';
import { tr } from './tr';

export const nextStep = { en, ar, tr, id };
