import { isIP } from 'node:net';

type Environment = Record<string, string | undefined>;

export interface Settings {
  host: string;
  port: number;
  /** The base of feed addresses, with no slash at its end. */
  publicUrl: string;
  /** The base of join links: `publicUrl`, unless something else serves the app. */
  appUrl: string;
  /** The addresses or ranges of the proxies whose forwarding headers count. */
  trustedProxies: string[];
  projectsPerHour: number;
  requestsPerMinute: number;
  maxPendingRequests: number;
  logLevel: string;
  sentryOrigin: string | null;
  iosAppId: string | null;
  android: { packageName: string; fingerprints: string[] } | null;
}

export interface DatabaseSettings {
  url: string;
  poolSize: number;
}

function wholeNumber(env: Environment, name: string, fallback: number, max = 2 ** 31 - 1): number {
  const value = Number(env[name] || fallback);
  if (!Number.isInteger(value) || value < 1 || value > max)
    throw new Error(`${name} must be a whole number from 1 to ${max}.`);
  return value;
}

function webAddress(env: Environment, name: string): URL | null {
  const text = env[name]?.trim();
  if (!text) return null;
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text))
    throw new Error(`${name} must be an address that starts with http:// or https://.`);
  return new URL(text);
}

function words(env: Environment, name: string): string[] {
  return env[name]?.match(/[^\s,]+/g) ?? [];
}

function trustedProxies(env: Environment): string[] {
  const proxies = words(env, 'TRUST_PROXY');
  const named = ['loopback', 'linklocal', 'uniquelocal'];
  if (!proxies.every((proxy) => named.includes(proxy) || isIP(proxy.replace(/\/\d+$/, ''))))
    throw new Error("TRUST_PROXY must list the proxy's addresses or ranges, such as 127.0.0.1.");
  return proxies;
}

function readLogLevel(env: Environment): string {
  const levels = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];
  const level = env.LOG_LEVEL?.toLowerCase() || 'info';
  if (!levels.includes(level)) throw new Error(`LOG_LEVEL must be one of: ${levels.join(', ')}.`);
  return level;
}

function androidApp(env: Environment): Settings['android'] {
  const packageName = env.ANDROID_PACKAGE;
  const fingerprints = words(env, 'ANDROID_CERT_SHA256').map((text) => text.toUpperCase());
  if (Boolean(packageName) !== fingerprints.length > 0)
    throw new Error('Set both ANDROID_PACKAGE and ANDROID_CERT_SHA256, or neither.');
  return packageName ? { packageName, fingerprints } : null;
}

export function readSettings(env: Environment): Settings {
  const port = wholeNumber(env, 'PORT', 3000, 65_535);
  const address = webAddress(env, 'PUBLIC_URL');
  if (address && address.pathname !== '/')
    throw new Error('PUBLIC_URL can have no path: Quorate is served at the root of its host.');
  const publicUrl = address?.origin ?? `http://localhost:${port}`;
  return {
    host: env.HOST || '127.0.0.1',
    port,
    publicUrl,
    appUrl: publicUrl,
    trustedProxies: trustedProxies(env),
    projectsPerHour: wholeNumber(env, 'PROJECTS_PER_HOUR', 60),
    requestsPerMinute: wholeNumber(env, 'REQUESTS_PER_MINUTE', 3000),
    maxPendingRequests: wholeNumber(env, 'MAX_PENDING_REQUESTS', 1200),
    logLevel: readLogLevel(env),
    sentryOrigin: webAddress(env, 'EXPO_PUBLIC_SENTRY_DSN')?.origin ?? null,
    iosAppId: env.IOS_APP_ID || null,
    android: androidApp(env),
  };
}

export function readDatabaseSettings(env: Environment): DatabaseSettings {
  if (!env.DATABASE_URL)
    throw new Error('Set DATABASE_URL, such as postgres://quorate:PASSWORD@localhost/quorate.');
  return { url: env.DATABASE_URL, poolSize: wholeNumber(env, 'DATABASE_POOL_SIZE', 10) };
}
