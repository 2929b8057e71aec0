/** The global set-up. The tests that start a process run the production bundles in dist/. */
export default async function buildServer(): Promise<void> {
  await import('../../build');
}
