import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package, because this module's own path differs between src/ and the bundles in dist/.
const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@qafila/server/package.json'));

export const MIGRATION_DIRECTORY = path.join(packageDirectory, 'migrations');
