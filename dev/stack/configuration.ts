import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const OIDC_CLIENT_ID = 'roundwell-app';

const LOOPBACK_HOST = '127.0.0.1';
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///roundwell_dev';

type Ports = { api: number; identity: number; smtp: number; app: number };

/** The addresses of one set of development processes. */
export type Stack = {
  name: StackName;
  host: string;
  ports: Ports;
  databaseUrl: string;
  apiUrl: string;
  issuer: string;
  appUrl: string;
  artifactDirectory: string;
};

export type StackName = 'development' | 'e2e';

function buildStack(name: StackName, host: string, ports: Ports, databaseUrl: string): Stack {
  return {
    name,
    host,
    ports,
    databaseUrl,
    apiUrl: `http://${host}:${ports.api}`,
    issuer: `http://${host}:${ports.identity}`,
    // Browsers offer Web Crypto, which sign-in and storage need, to plain HTTP on loopback only.
    appUrl: `http://localhost:${ports.app}`,
    artifactDirectory: path.join(REPOSITORY_DIRECTORY, '.artifacts', name),
  };
}

// `URL` refuses addresses that PostgreSQL accepts, such as one with a user and no host.
function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export const developmentStack = buildStack(
  'development',
  process.env.DEV_HOST ?? LOOPBACK_HOST,
  { api: 8000, identity: 8001, smtp: 8025, app: 8081 },
  DATABASE_URL,
);

export const e2eStack = buildStack(
  'e2e',
  LOOPBACK_HOST,
  { api: 8100, identity: 8101, smtp: 8125, app: 8181 },
  replaceDatabaseName(DATABASE_URL, 'roundwell_e2e'),
);

export function getStack(name: string | undefined): Stack {
  const stack = [developmentStack, e2eStack].find((candidate) => candidate.name === name);
  if (!stack) throw new Error(`stack name must be development or e2e, got ${name}`);
  return stack;
}
