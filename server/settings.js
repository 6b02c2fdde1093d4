import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { isOlder, OLDEST_APP, VERSION } from '../domain/accounts/app-versions.js';
import manifest from '../package.json' with { type: 'json' };

/** @type {(protocol: RegExp, example: string) => z.ZodURL} */
const url = (protocol, example) =>
  z.url({ protocol, hostname: /./, abort: true, error: `give an address such as ${example}` });

const PORT_RULE = 'give a whole number from 0 to 65535';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// No message quotes a value, since some hold passwords.
const environment = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'give an IP address, without a port')
    .default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  PUBLIC_URL: url(/^https?$/, 'https://office.example')
    .refine(
      (address) => new URL(address).href === `${new URL(address).origin}/`,
      'give the scheme, host and port only: the app cannot be served under a path',
    )
    .transform((address) => new URL(address).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => proxy.safeParse(entry).success && !/\/0$/.test(entry)),
      "give the proxy's IP addresses or ranges with commas between, such as 127.0.0.1",
    )
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(?:ql)?:\/\//, 'give an address such as postgres://user:password@host/name')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example').optional(),
  MAIL_FROM: z.email('give a bare e-mail address').optional(),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example').optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "give the bucket's name alone")
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  STADIA_API_KEY: z.string().optional(),
  GEOCODER_URL: url(/^https?$/, 'https://api-eu.stadiamaps.com/geocoding').default(
    'https://api.stadiamaps.com/geocoding',
  ),
  FIREBASE_CREDENTIALS: z.string().optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(VERSION, { abort: true, error: 'give three numbers, such as 1.2.0' })
    .refine(
      (version) => !isOlder(manifest.version, version),
      `give this server's release, ${manifest.version}, or an earlier one`,
    )
    .default(OLDEST_APP),
  PRIVACY_POLICY_URL: url(/^https$/, 'https://www.office.example/privacy').optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'give silent, error, warn or info')
    .default('info'),
});

export const SETTING_NAMES = Object.keys(environment.shape);

/** @param {string[]} problems Each begins with its setting's name. */
export const wrongSettings = (problems) =>
  new Error(['Correct these settings.', ...problems].join('\n  '));

/** @param {z.output<typeof environment>} env */
function readS3({ S3_ENDPOINT, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) {
  if (S3_ENDPOINT && S3_BUCKET && S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY) {
    const credentials = { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY };
    return { endpoint: S3_ENDPOINT, bucket: S3_BUCKET, region: S3_REGION, credentials };
  }
  const needed = Object.entries({ S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY });
  const missing = needed.filter(([, value]) => !value);
  if (missing.length === needed.length) return undefined;
  throw wrongSettings(missing.map(([name]) => `${name}: needed with the other S3 settings`));
}

/** @param {Record<string, string | undefined>} variables */
export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw wrongSettings(error.issues.map((issue) => `${issue.path}: ${issue.message}`));
  const dataDir = path.resolve(env.DATA_DIR);
  return {
    host: env.HOST,
    port: env.PORT,
    /** Left empty, it becomes the address that the server listens on. */
    publicUrl: env.PUBLIC_URL ?? '',
    trustedProxies: env.TRUST_PROXY,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    databaseFile: path.join(dataDir, 'office.sqlite'),
    s3: readS3(env),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    stadiaApiKey: env.STADIA_API_KEY,
    geocoderUrl: env.GEOCODER_URL.replace(/\/$/, ''),
    firebaseCredentials: env.FIREBASE_CREDENTIALS,
    minAppVersion: env.MIN_APP_VERSION,
    privacyPolicyUrl: env.PRIVACY_POLICY_URL ?? null,
    logLevel: env.LOG_LEVEL,
    webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
  };
}

/** @typedef {ReturnType<typeof readSettings>} Settings */
