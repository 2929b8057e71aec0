const MIN_JWT_SECRET_LENGTH = 32;

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  fileStorageDirectory: string;
  host: string;
  port: number;
  pushGatewayUrl: string | undefined;
  iosBundleId: string;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

function assertVariables<Name extends string>(
  environment: Environment,
  names: Name[],
): asserts environment is Environment & Record<Name, string> {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
}

export function readDatabaseUrl(environment: Environment): string {
  assertVariables(environment, ['DATABASE_URL']);
  return environment.DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  assertVariables(environment, ['DATABASE_URL', 'JWT_SECRET', 'FILE_STORAGE_DIRECTORY']);
  if (environment.JWT_SECRET.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(`JWT_SECRET must have at least ${MIN_JWT_SECRET_LENGTH} characters`);
  }
  const port = Number(environment.PORT || 3000);
  if (!Number.isInteger(port)) throw new Error(`PORT=${environment.PORT} is not an integer`);

  return {
    databaseUrl: environment.DATABASE_URL,
    jwtSecret: environment.JWT_SECRET,
    fileStorageDirectory: environment.FILE_STORAGE_DIRECTORY,
    host: environment.HOST || '127.0.0.1',
    port,
    pushGatewayUrl: environment.PUSH_GATEWAY_URL,
    iosBundleId: environment.IOS_BUNDLE_ID || 'app.qafila.mobile',
    logLevel: environment.LOG_LEVEL || 'info',
  };
}
