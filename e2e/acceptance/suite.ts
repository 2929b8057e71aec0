/*
 * Runs every test file in one module registry, because loading the app takes longer than the tests of most files.
 * The support modules that register hooks load first, so that their hooks apply to all files.
 */
import './support/renderedApps';
import './support/sharedServer';
import './support/startServerProxy';

import { readdirSync } from 'node:fs';

const testFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.test.ts'));

// The mocks of native modules record every call, which keeps each rendered app in memory.
beforeEach(() => jest.clearAllMocks());

describe.each(testFileNames)('%s', (fileName) => void require(`./${fileName}`));
