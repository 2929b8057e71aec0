import { CREATE_CORE_TABLES } from './001_core';

/** Append only: a script's position is the schema version that it produces. */
export const MIGRATIONS: string[] = [CREATE_CORE_TABLES];
