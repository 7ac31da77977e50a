import { z } from 'zod';
import { SetupError, TIMINGS } from '../common/index.js';
import { phone } from '../http/index.js';

function canonicalTimeZone(timeZone, context) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    context.addIssue('must be an IANA time zone such as Europe/Helsinki');
    return z.NEVER;
  }
}

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxy = (text) => addressOrRange.safeParse(text).success && !text.endsWith('/0');

const numberBetween = (least, most) => {
  const error = `must be a number from ${least} to ${most}`;
  return z.coerce.number({ error }).min(least, error).max(most, error);
};

/** The Standard Webhooks specification asks for 24 bytes or more. */
const isLongSecret = (secret) => Buffer.from(secret.replace('whsec_', ''), 'base64').length >= 24;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const environment = z.object({
  PORT: numberBetween(0, 65535).int('must be a whole number').default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  DISPATCH_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII with no spaces')
    .min(24, 'must have at least 24 characters. Make one with: openssl rand -hex 24')
    .optional(),
  MAP_FILE: z.string().optional(),
  TIME_ZONE: z.string().transform(canonicalTimeZone).default('UTC'),
  CURRENCY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as EUR'))
    .default('EUR'),
  OFFER_RADIUS_KM: numberBetween(0.1, 100).default(5),
  OFFER_LEAD_MINUTES: numberBetween(0, 1440).default(10),
  EXTRA_ALLOWANCE_MINUTES: numberBetween(0, 240).int('must be a whole number').default(0),
  MAX_TRIP_KM: numberBetween(0.1, 20_000).default(50),
  DISPATCH_PHONE: phone.regex(/\d/, 'must hold a phone number such as +358 40 123 4567').optional(),
  WEBHOOK_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  WEBHOOK_SECRET: z
    .templateLiteral(['whsec_', z.base64().min(1)], 'must be whsec_ and then base64')
    .refine(
      isLongSecret,
      'must hold at least 24 bytes. After whsec_, put the output of: openssl rand -base64 24',
    )
    .optional(),
  SESSION_DAYS: numberBetween(0.00001, 365).default(30),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine((list) => list.every(isProxy), "must list the proxies' IP addresses or CIDR ranges")
    .default(false),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Reads the settings from environment variables: DATA_DIR becomes `dataDir`. An empty one counts as unset. */
export function readSettings(variables) {
  const given = Object.keys(environment.shape).map((name) => [name, variables[name]?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  if (!data.WEBHOOK_URL !== !data.WEBHOOK_SECRET) {
    throw new SetupError('Set both WEBHOOK_URL and WEBHOOK_SECRET, or neither.');
  }
  return {
    ...TIMINGS,
    ...Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value])),
  };
}
