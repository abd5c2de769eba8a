import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { BYTES_PER_MB } from '../contracts/mediaLimits';

import { causeOf } from './causes';

export type Environment = Record<string, string | undefined>;

export interface Settings {
  host: string;
  port: number;
  dataFolder: string;
  publicAddress?: string;
  tls?: { certFile: string; keyFile: string };
  trustedProxies: string[];
  databaseUrl?: string;
  redisUrl?: string;
  mail?: { url: string; from: string };
  signUpDomains: string[];
  accountBytes: number;
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function address(...schemes: string[]): z.ZodURL {
  const error = `must be an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`;
  return z.url({ protocol: new RegExp(`^(${schemes.join('|')})$`), error, abort: true });
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(item));
}

const environmentSchema = z.object({
  KYMO_HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(5966),
  KYMO_DATA: z.string().default(() => envPaths('kymo', { suffix: '' }).data),
  KYMO_PUBLIC_URL: address('https', 'http')
    .refine(url => new URL(url).pathname === '/', 'must have no path, as Kymo is served from the root')
    .optional(),
  KYMO_TLS_CERT: z.string().optional(),
  KYMO_TLS_KEY: z.string().optional(),
  KYMO_TRUST_PROXY: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  REDIS_URL: address('redis', 'rediss').optional(),
  SMTP_URL: address('smtp', 'smtps').optional(),
  KYMO_MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  KYMO_SIGN_UP_DOMAINS: listOf(z.hostname('must list domains, such as school.example')),
  KYMO_ACCOUNT_STORAGE_MB: wholeNumber(1, 1_000_000).default(1000),
});

const COMPANIONS = [
  ['KYMO_TLS_CERT', 'KYMO_TLS_KEY'],
  ['KYMO_TLS_KEY', 'KYMO_TLS_CERT'],
  ['SMTP_URL', 'KYMO_MAIL_FROM'],
  ['REDIS_URL', 'DATABASE_URL'],
] as const;

/** A message names the setting and never repeats its value, which may hold a password. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(causeOf(error));
  for (const [name, companion] of COMPANIONS) {
    if (env[name] && !env[companion]) throw new Error(`${companion}: must be set along with ${name}`);
  }
  return {
    host: env.KYMO_HOST,
    port: env.PORT,
    dataFolder: resolve(env.KYMO_DATA),
    publicAddress: env.KYMO_PUBLIC_URL && new URL(env.KYMO_PUBLIC_URL).origin,
    tls: env.KYMO_TLS_CERT && env.KYMO_TLS_KEY ? { certFile: env.KYMO_TLS_CERT, keyFile: env.KYMO_TLS_KEY } : undefined,
    trustedProxies: env.KYMO_TRUST_PROXY,
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    mail: env.SMTP_URL && env.KYMO_MAIL_FROM ? { url: env.SMTP_URL, from: env.KYMO_MAIL_FROM } : undefined,
    signUpDomains: env.KYMO_SIGN_UP_DOMAINS,
    accountBytes: env.KYMO_ACCOUNT_STORAGE_MB * BYTES_PER_MB,
  };
}
