const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Compiles the app's Tailwind classes as a phone build does, and passes the CSS to the test workers. */
module.exports = function compileStyles() {
  process.env.QAFILA_TEST_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
};
