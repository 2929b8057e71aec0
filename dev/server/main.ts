import { startServer } from '@qafila/server/src/app';
import { runCommand } from '@qafila/server/src/runCommand';

import { DEV_SERVER_PORT, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

import { createDevServer } from './createDevServer';
import { createFakePushSender } from './createFakePushSender';
import { getDatabaseUrl } from './database';

await runCommand(async () => {
  const pushSender = createFakePushSender(({ token, title, route }) =>
    console.log(`Push to ${token}: "${title}" opens ${route}`),
  );
  const server = await createDevServer(getDatabaseUrl(), { pushSender });
  const address = await startServer(server, { host: process.env.HOST || '127.0.0.1', port: DEV_SERVER_PORT });

  console.log(`Server:  ${address}\nPreview: http://localhost:8081\nTest logins (password ${TEST_PASSWORD}):`);
  for (const { label, email } of Object.values(TEST_LOGINS)) console.log(`  ${label.padEnd(20)} ${email}`);
});
