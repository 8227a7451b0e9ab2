import { createDiskFileStorage } from './adapters/diskFileStorage';
import { createGoogleIdentity } from './adapters/googleIdentity';
import { createMercadoPagoPaymentProvider } from './adapters/mercadoPago/mercadoPagoPaymentProvider';
import { createApnsPushSender } from './adapters/push/apnsPushSender';
import { combinePushSenders } from './adapters/push/combinePushSenders';
import { createFcmPushSender } from './adapters/push/fcmPushSender';
import { createSmtpMailSender } from './adapters/smtpMailSender';
import { systemClock } from './adapters/systemClock';
import { createApp } from './app';
import { readEnvironment } from './config/environment';
import { parseProductionEnvironment } from './config/productionEnvironment';
import type { AppDependencies } from './dependencies';
import { PHONE_APP_ID, registerAppLinkFiles } from './production/appLinks';
import { BROWSER_APP_PATH, registerBrowserApp } from './production/browserApp';
import { createLogger } from './production/createLogger';
import { prepareProductionDatabase, prepareStorageDirectory } from './production/prepareStorage';
import { registerTransportSecurity } from './production/transportSecurity';
import { runCommand } from './runCommand';
import { serveApp } from './serveApp';

await runCommand(async () => {
  const {
    server: environment,
    google,
    fcm,
    apns,
  } = parseProductionEnvironment(readEnvironment('.env'));
  const logger = createLogger(environment.LOG_LEVEL);
  await prepareStorageDirectory(environment.STORAGE_DIRECTORY);
  const dependencies: AppDependencies = {
    ...(await prepareProductionDatabase(environment.DATABASE_URL, logger)),
    config: {
      publicUrl: environment.PUBLIC_URL,
      browserAppUrl: environment.PUBLIC_URL + BROWSER_APP_PATH,
      signingSecret: environment.SIGNING_SECRET,
      trustProxy: environment.TRUST_PROXY.join(),
      operatorEmail: environment.OPERATOR_EMAIL,
      termsUrl: environment.TERMS_URL,
      privacyUrl: environment.PRIVACY_URL,
    },
    logger,
    clock: systemClock,
    paymentProvider: createMercadoPagoPaymentProvider({
      apiUrl: environment.MERCADO_PAGO_API_URL,
      accessToken: environment.MERCADO_PAGO_ACCESS_TOKEN,
      webhookSecret: environment.MERCADO_PAGO_WEBHOOK_SECRET,
      minimumChargeCents: environment.MERCADO_PAGO_MINIMUM_CHARGE_CENTS,
    }),
    googleIdentity:
      google &&
      createGoogleIdentity({
        webClientId: google.GOOGLE_WEB_CLIENT_ID,
        jwksUrl: google.GOOGLE_JWKS_URL,
      }),
    pushSender: combinePushSenders(
      [
        fcm &&
          createFcmPushSender({
            apiUrl: fcm.FCM_API_URL,
            serviceAccount: fcm.FCM_SERVICE_ACCOUNT_FILE,
          }),
        apns &&
          createApnsPushSender({
            apiUrl: apns.APNS_API_URL,
            bundleId: PHONE_APP_ID,
            teamId: apns.APPLE_TEAM_ID,
            keyId: apns.APNS_KEY_ID,
            privateKey: apns.APNS_KEY_FILE,
          }),
      ].filter((sender) => sender !== null),
    ),
    mailSender: createSmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
    fileStorage: createDiskFileStorage(environment.STORAGE_DIRECTORY),
  };

  const app = await createApp(dependencies, (server) =>
    registerTransportSecurity(server, google !== null),
  );
  await registerBrowserApp(app.server, google?.GOOGLE_WEB_CLIENT_ID);
  registerAppLinkFiles(
    app.server,
    environment.APPLE_TEAM_ID,
    environment.ANDROID_CERTIFICATE_FINGERPRINTS,
  );
  await serveApp(app, dependencies, environment.HOST, environment.PORT);
  logger.info(
    { hasGoogleSignIn: google !== null, hasFcm: fcm !== null, hasApns: apns !== null },
    'server started',
  );
});
