import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { parseProductionEnvironment } from '../../src/config/productionEnvironment';
import { resolvePackagePath } from '../../src/packagePath';
import { createTestKeyPair } from '../support/credentials';

const directory = mkdtempSync(path.join(os.tmpdir(), 'escape-room-credentials-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(fileName, content) {
  writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

function listInvalidNames(environment) {
  try {
    parseProductionEnvironment(environment);
    return [];
  } catch (error) {
    return error.message.match(/(?<=^ {2})\w+/gm);
  }
}

const parseNonEmptyVariables = (text) =>
  Object.fromEntries(Object.entries(parseEnv(text)).filter(([, value]) => value));

const EXAMPLE_TEXT = readFileSync(resolvePackagePath('../../.env.example'), 'utf8');
const OPERATOR_VALUES = {
  DATABASE_URL: 'postgres://database.example/rooms',
  STORAGE_DIRECTORY: '/var/lib/rooms',
  PUBLIC_URL: 'https://Rooms.example/',
  SIGNING_SECRET: '0123456789abcdef'.repeat(2),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Rooms <no-reply@rooms.example>',
  OPERATOR_EMAIL: 'hola@rooms.example',
  TERMS_URL: 'https://operator.example/terms',
  PRIVACY_URL: 'https://operator.example/privacy',
  MERCADO_PAGO_ACCESS_TOKEN: 'APP_USR-1',
  MERCADO_PAGO_WEBHOOK_SECRET: 'secret',
};
const MINIMAL_ENVIRONMENT = { ...parseNonEmptyVariables(EXAMPLE_TEXT), ...OPERATOR_VALUES };
const RSA_KEY = createTestKeyPair('rsa').privateKeyPem;
const FULL_ENVIRONMENT = {
  ...parseNonEmptyVariables(EXAMPLE_TEXT.replace(/^#(?=\w+=)/gm, '')),
  ...OPERATOR_VALUES,
  GOOGLE_WEB_CLIENT_ID: '1-a.apps.googleusercontent.com',
  FCM_SERVICE_ACCOUNT_FILE: createFile(
    'account.json',
    JSON.stringify({
      project_id: 'rooms',
      client_email: 'push@rooms.example',
      private_key: RSA_KEY,
      token_uri: 'https://oauth.example/token',
    }),
  ),
  APPLE_TEAM_ID: 'TEAM123456',
  APNS_KEY_ID: 'KEY1234567',
  APNS_KEY_FILE: createFile('key.p8', createTestKeyPair('ec').privateKeyPem),
};

it('lists every variable that .env.example leaves empty', () => {
  expect(listInvalidNames(parseNonEmptyVariables(EXAMPLE_TEXT))).toEqual(
    Object.keys(OPERATOR_VALUES),
  );
});

it('has a default for LOG_LEVEL only', () => {
  expect([...listInvalidNames({}), 'LOG_LEVEL'].sort()).toEqual(
    Object.keys(MINIMAL_ENVIRONMENT).sort(),
  );
});

it('accepts a configuration with or without the optional services', () => {
  expect(parseProductionEnvironment(MINIMAL_ENVIRONMENT)).toMatchObject({
    server: { PUBLIC_URL: 'https://rooms.example' },
    google: null,
    fcm: null,
    apns: null,
  });
  expect(Object.values(parseProductionEnvironment(FULL_ENVIRONMENT))).not.toContain(null);
});

it('lists half-configured services together with other problems', () => {
  expect(
    listInvalidNames({
      ...MINIMAL_ENVIRONMENT,
      SMTP_URL: undefined,
      GOOGLE_WEB_CLIENT_ID: 'client',
      FCM_API_URL: 'https://push.example',
      APNS_KEY_ID: 'KEY1234567',
    }),
  ).toEqual([
    'SMTP_URL',
    'GOOGLE_JWKS_URL',
    'FCM_SERVICE_ACCOUNT_FILE',
    'APNS_KEY_FILE',
    'APNS_API_URL',
    'APPLE_TEAM_ID',
  ]);
});

it.each([
  ['SIGNING_SECRET', 'development-secret'],
  ['PUBLIC_URL', 'http://rooms.example'],
  ['PUBLIC_URL', 'rooms.example'],
  ['PUBLIC_URL', 'https://rooms.example/booking'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['MAIL_FROM', 'Rooms'],
  ['MERCADO_PAGO_API_URL', 'http://localhost.example'],
  ['MERCADO_PAGO_MINIMUM_CHARGE_CENTS', '100.50'],
  ['GOOGLE_WEB_CLIENT_ID', '"><script>'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['APNS_KEY_FILE', path.join(directory, 'absent.p8')],
  ['APNS_KEY_FILE', createFile('rsa.p8', RSA_KEY)],
  ['FCM_SERVICE_ACCOUNT_FILE', createFile('google-services.json', '{"project_info": {}}')],
])('refuses %s=%s', (name, value) => {
  expect(listInvalidNames({ ...FULL_ENVIRONMENT, [name]: value })).toEqual([name]);
});

it('does not print a key that is given instead of its path', () => {
  expect(() => parseProductionEnvironment({ ...FULL_ENVIRONMENT, APNS_KEY_FILE: RSA_KEY })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('PRIVATE KEY') }),
  );
});
