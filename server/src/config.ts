const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  fileStorageDirectory: string;
  host: string;
  port: number;
  pushGatewayUrl: string | undefined;
  iosBundleId: string;
  logLevel: string;
  rateLimitMultiplier: number;
}

type Environment = Record<string, string | undefined>;

function assertVariables<Name extends string>(
  environment: Environment,
  names: Name[],
): asserts environment is Environment & Record<Name, string> {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
}

/** The message omits `value`, because a URL can hold a password. */
function assertUrl(name: string, value: string, schemes: string[]): void {
  if (!URL.canParse(value) || !schemes.some((scheme) => value.startsWith(scheme))) {
    throw new Error(`${name} must be a valid URL that starts with ${schemes.join(' or ')}`);
  }
}

export function readDatabaseUrl(environment: Environment): string {
  assertVariables(environment, ['DATABASE_URL']);
  assertUrl('DATABASE_URL', environment.DATABASE_URL, ['postgres://', 'postgresql://']);
  return environment.DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  assertVariables(environment, ['DATABASE_URL', 'JWT_SECRET', 'FILE_STORAGE_DIRECTORY']);
  if (environment.JWT_SECRET.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(`JWT_SECRET must have at least ${MIN_JWT_SECRET_LENGTH} characters`);
  }
  const port = Number(environment.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(`PORT=${environment.PORT} is not an integer from 0 to ${MAX_PORT}`);
  }
  const logLevel = environment.LOG_LEVEL?.toLowerCase() || 'info';
  if (!LOG_LEVELS.includes(logLevel)) throw new Error(`LOG_LEVEL=${logLevel} is not one of ${LOG_LEVELS.join(', ')}`);
  const rateLimitMultiplier = Number(environment.RATE_LIMIT_MULTIPLIER || 1);
  if (!Number.isInteger(rateLimitMultiplier) || rateLimitMultiplier < 1) {
    throw new Error(`RATE_LIMIT_MULTIPLIER=${environment.RATE_LIMIT_MULTIPLIER} is not a positive integer`);
  }
  const pushGatewayUrl = environment.PUSH_GATEWAY_URL;
  if (pushGatewayUrl) assertUrl('PUSH_GATEWAY_URL', pushGatewayUrl, ['http://', 'https://']);

  return {
    databaseUrl: readDatabaseUrl(environment),
    jwtSecret: environment.JWT_SECRET,
    fileStorageDirectory: environment.FILE_STORAGE_DIRECTORY,
    host: environment.HOST || '127.0.0.1',
    port,
    pushGatewayUrl,
    iosBundleId: environment.IOS_BUNDLE_ID || 'app.qafila.mobile',
    logLevel,
    rateLimitMultiplier,
  };
}
