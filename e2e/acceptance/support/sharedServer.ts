import { setUpServer } from './setUpServer';

/** Holds the agencies of other test files. A test that reads the public tour list calls setUpServer instead. */
export const server = setUpServer();
