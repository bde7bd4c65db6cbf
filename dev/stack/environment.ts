import path from 'node:path';

import { OIDC_CLIENT_ID, REPOSITORY_DIRECTORY, type Stack } from './configuration';

// Parallel tests share one client address.
const RATE_LIMIT = '10000';

function buildServerEnvironment(stack: Stack) {
  return {
    PYTHONPATH: ['server', 'dev/server']
      .map((directory) => path.join(REPOSITORY_DIRECTORY, directory))
      .join(path.delimiter),
    DATABASE_URL: stack.databaseUrl,
    ROUNDWELL_SESSION_SECRET: 'development-only-session-secret-0123456789',
    ROUNDWELL_OIDC_ISSUER: stack.issuer,
    ROUNDWELL_OIDC_CLIENT_ID: OIDC_CLIENT_ID,
    ROUNDWELL_SMTP_HOST: stack.host,
    ROUNDWELL_SMTP_PORT: String(stack.ports.smtp),
    ROUNDWELL_SMTP_SECURITY: 'none',
    ROUNDWELL_MAIL_SENDER: 'roundwell@example.org',
    ROUNDWELL_FALLBACK_ADMINISTRATOR_EMAIL: 'support@example.org',
    ROUNDWELL_PHOTO_DIRECTORY: path.join(stack.artifactDirectory, 'photos'),
    ROUNDWELL_SIGN_INS_PER_MINUTE: RATE_LIMIT,
    ROUNDWELL_ACCOUNT_REQUESTS_PER_HOUR: RATE_LIMIT,
    ROUNDWELL_LOG_LEVEL: process.env.ROUNDWELL_LOG_LEVEL ?? 'WARNING',
    DEV_API_HOST: stack.host,
    DEV_API_PORT: String(stack.ports.api),
    DEV_APP_PORT: String(stack.ports.app),
    DEV_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

function buildExpoEnvironment(stack: Stack) {
  return {
    EXPO_PUBLIC_API_URL: stack.apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}

/** The environment of every process of the stack. */
export function buildEnvironment(stack: Stack): NodeJS.ProcessEnv {
  return { ...process.env, ...buildServerEnvironment(stack), ...buildExpoEnvironment(stack) };
}
