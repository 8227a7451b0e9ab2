import { randomBytes, randomInt } from 'node:crypto';

export interface TicketCredentials {
  code: string;
  qrToken: string;
}

/** Omits 0, O, 1, I and L, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const TOKEN_BYTE_COUNT = 16;
const QR_PAYLOAD_PATTERN = /^(\w+):([\w-]+)$/;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function generateTicketCredentials(): TicketCredentials {
  const characters = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  return { code: characters.join(''), qrToken: generateToken() };
}

export function formatQrPayload({ code, qrToken }: TicketCredentials): string {
  return `${code}:${qrToken}`;
}

/** Returns null if qrPayload is not in the format of formatQrPayload. */
export function parseQrPayload(qrPayload: string): TicketCredentials | null {
  const [, code, qrToken] = QR_PAYLOAD_PATTERN.exec(qrPayload) ?? [];
  return code && qrToken ? { code, qrToken } : null;
}
