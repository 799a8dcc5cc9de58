import { z } from 'zod';
import { StartupError } from './lib/errors';

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/', 'Expected an origin without a path')
  .transform((url) => new URL(url).origin);

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: originSchema,
  GOOGLE_CLIENT_ID: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  WEB_ROOT: z.string().optional(),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUST_PROXY: createListSchema(proxyAddressSchema),
  SENTRY_ORIGIN: originSchema.optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/)
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(z.string().regex(/^([A-F\d]{2}:){31}[A-F\d]{2}$/)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment`. A variable that is unset or empty takes its value from `defaults`. */
export function parseConfig(environment: Environment, defaults: Environment = {}): Config {
  const entries = [...Object.entries(defaults), ...Object.entries(environment)].filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(['Invalid environment (see apps/server/.env.example):', ...lines].join('\n'));
}
