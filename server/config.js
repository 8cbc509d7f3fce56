import { resolve } from 'node:path';
import * as z from 'zod';
import { StartupError } from './StartupError.js';

const webUrl = z.url({ protocol: /^https?$/ });

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const trustedProxies = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }),
    z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  "Expected the proxies' IP addresses or ranges with commas between, or true",
);

const settings = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Expected postgres://…')
      .optional(),
    PUBLIC_URL: webUrl.optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: trustedProxies.default(false),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    MAP_TILE_URL: z
      .string()
      .regex(/^https?:\/\/[\w{}.:-]+\//, 'Expected a URL template')
      .optional(),
    MAP_ATTRIBUTION: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .refine(
    given => !given.TLS_CERT === !given.TLS_KEY,
    'Set TLS_CERT and TLS_KEY together',
  );

export const readConfig = environment => {
  const nonEmpty = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data, error } = settings.safeParse(nonEmpty);
  if (error)
    throw new StartupError(`A setting is wrong:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    tls: data.TLS_CERT && { cert: data.TLS_CERT, key: data.TLS_KEY },
    trustProxy: data.TRUST_PROXY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mapTileUrl: data.MAP_TILE_URL ?? null,
    mapAttribution: data.MAP_ATTRIBUTION ?? null,
    logLevel: data.LOG_LEVEL,
  };
};

/** The base of every link. It never comes from a request's Host header. */
export const publicUrlOf = ({ publicUrl, tls, host, port }) => {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const name = reachable.includes(':') ? `[${reachable}]` : reachable;
  return publicUrl ?? `${tls ? 'https' : 'http'}://${name}:${port}`;
};
