import { generateKeyPairSync } from 'node:crypto';
import { generate } from 'selfsigned';

/** keyType is `rsa` or `ec`. */
export function createTestKeyPair(keyType) {
  const keyPair = generateKeyPairSync(keyType, { modulusLength: 2048, namedCurve: 'P-256' });
  return { ...keyPair, privateKeyPem: keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

/** Resolves to the TLS options of a server at 127.0.0.1. */
export async function createLoopbackCertificate() {
  const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key: pems.private, cert: pems.cert };
}
