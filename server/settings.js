import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(?:ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  SECRET_KEY: z.string().min(32).optional(),
  STADIA_API_KEY: z.string().optional(),
  GEOCODER_URL: z.url({ protocol: /^https?$/ }).default('https://api.stadiamaps.com/geocoding'),
  FIREBASE_CREDENTIALS: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** @param {Record<string, string | undefined>} variables */
export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map((it) => `${it.path}: ${it.message}`).join('\n'));
  const dataDir = path.resolve(env.DATA_DIR);
  return {
    host: env.HOST,
    port: env.PORT,
    /** Left empty, it becomes the address that the server listens on. */
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, '') ?? '',
    dataDir,
    databaseUrl: env.DATABASE_URL,
    databaseFile: path.join(dataDir, 'office.sqlite'),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    secretKey: env.SECRET_KEY,
    stadiaApiKey: env.STADIA_API_KEY,
    geocoderUrl: env.GEOCODER_URL.replace(/\/$/, ''),
    firebaseCredentials: env.FIREBASE_CREDENTIALS,
    logLevel: env.LOG_LEVEL,
    webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
  };
}

/** @typedef {ReturnType<typeof readSettings>} Settings */
