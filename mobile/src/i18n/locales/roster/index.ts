import { ar } from './ar';
import { en } from './en';
import { id } from './id';
import { tr } from './tr';

export const roster = { en, ar, tr, id };
