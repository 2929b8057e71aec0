import { createServer, startServer } from './app';
import { readServerConfig } from './config';
import { assertDatabaseMigrated } from './db/assertDatabaseMigrated';
import { createPool } from './db/createPool';
import { createGorushSender } from './push/createGorushSender';
import { runCommand } from './runCommand';
import { createDiskFileStorage } from './storage/createDiskFileStorage';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  const server = await createServer({
    pool: createPool(config.databaseUrl),
    jwtSecret: config.jwtSecret,
    pushSender: config.pushGatewayUrl ? createGorushSender(config.pushGatewayUrl, config.iosBundleId) : null,
    fileStorage: createDiskFileStorage(config.fileStorageDirectory),
    getCurrentTime: () => new Date(),
    logger: { level: config.logLevel },
    rateLimitMultiplier: config.rateLimitMultiplier,
  });
  if (!config.pushGatewayUrl) server.app.log.warn('PUSH_GATEWAY_URL is not set, so push notifications are discarded');
  await startServer(server, config);
});
