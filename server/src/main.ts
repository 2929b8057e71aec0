import { createServer, startServer } from './app';
import { readServerConfig } from './config';
import { createPool } from './db/createPool';
import { createGorushSender } from './push/createGorushSender';
import { runCommand } from './runCommand';
import { createDiskFileStorage } from './storage/createDiskFileStorage';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  const server = await createServer({
    pool: createPool(config.databaseUrl),
    jwtSecret: config.jwtSecret,
    pushSender: config.pushGatewayUrl ? createGorushSender(config.pushGatewayUrl, config.iosBundleId) : null,
    fileStorage: createDiskFileStorage(config.fileStorageDirectory),
    getCurrentTime: () => new Date(),
    logger: { level: config.logLevel },
  });
  await startServer(server, config);
});
