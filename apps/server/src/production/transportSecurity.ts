import { systemEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { ApiError } from '../http/ApiError';

const GOOGLE_IDENTITY_URL = 'https://accounts.google.com/gsi/';
const HEALTH_CHECK_PATHS: (string | undefined)[] = [
  systemEndpoints.checkLiveness.path,
  systemEndpoints.checkReadiness.path,
];

function createPolicyDirectives(hasGoogleSignIn: boolean): Record<string, string[]> {
  const listGoogleSources = (path = ''): string[] =>
    hasGoogleSignIn ? [GOOGLE_IDENTITY_URL + path] : [];
  return {
    defaultSrc: ["'self'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...listGoogleSources('client')],
    // react-native-web and Google's button create style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'", ...listGoogleSources('style')],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", ...listGoogleSources()],
    frameSrc: hasGoogleSignIn ? listGoogleSources() : ["'none'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

/** Sets the security headers, and refuses a request that did not reach the proxy over HTTPS. */
export function registerTransportSecurity(server: FastifyInstance, hasGoogleSignIn: boolean): void {
  // @fastify/helmet would parse these options again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: createPolicyDirectives(hasGoogleSignIn),
    },
    // Google's sign-in checks the referrer's origin, and its popup replies to the opener.
    referrerPolicy: { policy: 'strict-origin' },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  // A redirect would loop if TRUST_PROXY were wrong, and would hide a token sent in cleartext.
  server.addHook('onRequest', (request, _reply, done) => {
    if (request.protocol === 'https' || HEALTH_CHECK_PATHS.includes(request.routeOptions.url)) {
      return done();
    }
    done(
      new ApiError(
        'forbidden',
        'HTTPS is required: X-Forwarded-Proto must be https and come from an address in TRUST_PROXY',
      ),
    );
  });
}
