import {existsSync, statSync} from 'node:fs';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';
import {z} from 'zod';
import {SetupError} from './errors.js';

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const REQUIRED_BY_SERVE = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'TOKEN_SECRET',
  'OIDC_ISSUER',
  'OIDC_CLIENT_ID',
];

const ALL_OR_NONE = [
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY'],
];

export const isLoopback = hostname =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const webAddress = z.url({
  protocol: /^https?$/,
  abort: true,
  error: 'must be an http or https address',
});

const secureAddress = webAddress.refine(value => {
  const {protocol, hostname} = new URL(value);
  return protocol === 'https:' || isLoopback(hostname);
}, 'is weak: use https, since sign-in tokens depend on it');

function isProxyList(value) {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const schemaFor = mode =>
  z
    .object({
      PORT: z
        .string()
        .refine(
          value => /^\d+$/.test(value) && value <= 65535,
          'must be a number from 0 to 65535',
        )
        .transform(Number),
      HOST: z.string(),
      DATA_DIR: z.string(),
      DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
      PUBLIC_URL: mode === 'serve' ? secureAddress : webAddress,
      TOKEN_SECRET: z
        .string()
        .refine(
          value => value.length >= 32 && new Set(value).size >= 8,
          'is weak: use 32 or more random characters, such as the output of `openssl rand -hex 32`',
        ),
      TRUSTED_PROXIES: z
        .string()
        .transform(value => (/^\d{1,2}$/.test(value) ? Number(value) : value))
        .refine(
          isProxyList,
          'must list addresses or subnets, such as 10.0.0.0/8,loopback, or count the proxies',
        ),
      OIDC_ISSUER: secureAddress,
      OIDC_CLIENT_ID: z.string(),
      TERMS_FILE: z
        .string()
        .refine(
          path => existsSync(path) && statSync(path).isFile(),
          'names a file that does not exist',
        ),
      CONTACT: z.string(),
      ANDROID_CERT_SHA256: z
        .string()
        .transform(value => value.toUpperCase().split(/\s*,\s*/))
        .refine(
          list =>
            list.every(each => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(each)),
          'must list SHA-256 fingerprints, each 32 pairs such as 14:6D:E9:…',
        ),
      APPLE_TEAM_ID: z
        .string()
        .regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters and digits'),
      S3_ENDPOINT: webAddress,
      S3_REGION: z.string(),
      S3_BUCKET: z.string(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
      AI_BASE_URL: webAddress,
      AI_MODEL: z.string(),
      AI_API_KEY: z.string(),
      AI_VISION: z.stringbool({error: 'must be true or false'}),
      AI_TIMEOUT_SECONDS: z
        .string()
        .refine(
          value => value > 0 && value <= 55,
          'must be a number of seconds up to 55',
        )
        .transform(Number),
      HYPERSWITCH_URL: webAddress,
      HYPERSWITCH_API_KEY: z.string(),
      HYPERSWITCH_PROFILE_ID: z.string(),
      LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], {
        error: 'must be debug, info, warn, error or silent',
      }),
    })
    .partial();

function missingNames(mode, given) {
  const needed = [
    ...(mode === 'serve' ? REQUIRED_BY_SERVE : []),
    ...ALL_OR_NONE.filter(names => names.some(name => name in given)).flat(),
    ...('HYPERSWITCH_PROFILE_ID' in given
      ? ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY']
      : []),
    ...('AI_BASE_URL' in given ? ['AI_MODEL'] : []),
  ];
  return [...new Set(needed)].filter(name => !(name in given));
}

// An installed package is replaced on upgrade, so it never holds data.
const defaultDataDir = () =>
  existsSync(join(PACKAGE_ROOT, 'app'))
    ? join(PACKAGE_ROOT, '.data')
    : join(homedir(), '.equestrian');

/** Reads the environment for `local` or `serve`, naming every problem at once. */
export function readSettings(mode, env = process.env) {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const {data, error} = schemaFor(mode).safeParse(given);
  const problems = [
    ...missingNames(mode, given).map(name => `${name} is missing`),
    ...(error?.issues ?? []).map(({path, message}) => `${path[0]} ${message}`),
  ];
  if (problems.length > 0) {
    throw new SetupError(['check these settings:', ...problems].join('\n  '));
  }
  return {
    mode,
    PORT: 4780,
    HOST: mode === 'serve' ? '0.0.0.0' : '127.0.0.1',
    TRUSTED_PROXIES: 'loopback',
    LOG_LEVEL: 'info',
    S3_REGION: 'us-east-1',
    AI_TIMEOUT_SECONDS: 55,
    ...data,
    DATA_DIR: resolve(data.DATA_DIR ?? defaultDataDir()),
  };
}
