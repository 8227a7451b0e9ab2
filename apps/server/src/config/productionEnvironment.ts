import { emailSchema } from '@escape-room/contract';
import * as z from 'zod';
import { apnsKeyFileSchema, serviceAccountFileSchema } from './credentialFiles';
import {
  databaseUrlSchema,
  parseEnvironment,
  portSchema,
  serviceUrlSchema,
  smtpUrlSchema,
  type Environment,
} from './environment';

/** Longer than the development secret. */
const MIN_SIGNING_SECRET_LENGTH = 32;

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  normalize: true,
  abort: true,
  error: ({ input }) => (input === undefined ? undefined : 'must be an https URL'),
});
const appleIdSchema = z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits');
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const fingerprintSchema = z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/);

function createListSchema(itemSchema: z.ZodType, description: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .refine(
      (items) => items.every((item) => itemSchema.safeParse(item).success),
      `must be a comma-separated list of ${description}`,
    );
}

const serverSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  STORAGE_DIRECTORY: z.string(),
  HOST: z.string(),
  PORT: z.string().pipe(portSchema),
  PUBLIC_URL: httpsUrlSchema
    .refine((url) => url === `${new URL(url).origin}/`, 'must be an origin, without a path')
    .transform((url) => new URL(url).origin),
  TRUST_PROXY: createListSchema(proxyAddressSchema, 'IP addresses or CIDR ranges'),
  SIGNING_SECRET: z
    .string()
    .min(
      MIN_SIGNING_SECRET_LENGTH,
      `must have at least ${MIN_SIGNING_SECRET_LENGTH} random characters, and not be the development value`,
    ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMTP_URL: smtpUrlSchema,
  MAIL_FROM: z
    .string()
    .refine(
      (mailbox) => emailSchema.safeParse(/<(.*)>$/.exec(mailbox)?.[1] ?? mailbox).success,
      'must be "ADDRESS" or "NAME <ADDRESS>"',
    ),
  OPERATOR_EMAIL: emailSchema,
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  MERCADO_PAGO_API_URL: serviceUrlSchema,
  MERCADO_PAGO_ACCESS_TOKEN: z.string().regex(/^[!-~]+$/, 'must be ASCII without spaces'),
  MERCADO_PAGO_WEBHOOK_SECRET: z.string(),
  MERCADO_PAGO_MINIMUM_CHARGE_CENTS: z
    .string()
    .regex(/^\d{1,12}$/, 'must be a whole number of cents')
    .transform(Number),
  APPLE_TEAM_ID: appleIdSchema.optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    fingerprintSchema,
    'SHA-256 fingerprints of the form AB:CD:…',
  ).optional(),
});

const googleSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: z
    .string()
    .regex(/^[\w.-]+$/, 'must contain only letters, digits, ".", "-" and "_"'),
  GOOGLE_JWKS_URL: serviceUrlSchema,
});
const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  FCM_API_URL: serviceUrlSchema,
});
const apnsSchema = z.object({
  APNS_KEY_FILE: apnsKeyFileSchema,
  APNS_KEY_ID: appleIdSchema,
  APNS_API_URL: httpsUrlSchema,
});

const productionEnvironmentSchema = z.object({
  server: serverSchema,
  google: googleSchema.nullable(),
  fcm: fcmSchema.nullable(),
  apns: apnsSchema.extend({ APPLE_TEAM_ID: z.string() }).nullable(),
});

/** Setting any variable of an optional service makes its other variables required. */
export function parseProductionEnvironment(
  environment: Environment,
): z.output<typeof productionEnvironmentSchema> {
  const selectEnvironment = ({ shape }: z.ZodObject): Environment | null =>
    Object.keys(shape).some((name) => environment[name]) ? environment : null;
  return parseEnvironment(productionEnvironmentSchema, {
    server: environment,
    google: selectEnvironment(googleSchema),
    fcm: selectEnvironment(fcmSchema),
    apns: selectEnvironment(apnsSchema),
  });
}
