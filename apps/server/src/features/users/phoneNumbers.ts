import { LAUNCH_COUNTRY } from '@escape-room/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createFieldError } from '../../http/ApiError';

/** Returns E.164, or null for an empty field. */
export function normalizePhone(phone: string | null): string | null {
  if (!phone) return null;
  // A number pasted from a phone's contacts is wrapped in invisible direction marks.
  const phoneNumber = parsePhoneNumberFromString(phone.replace(/\p{Cf}/gu, ''), {
    defaultCountry: LAUNCH_COUNTRY,
    extract: false,
  });
  if (!phoneNumber?.isValid()) {
    throw createFieldError('phone', 'must be a valid number with its area code');
  }
  return phoneNumber.number;
}

/** Formats an E.164 number for display. normalizePhone maps the result back to phone. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return (
    phoneNumber?.format(phoneNumber.country === LAUNCH_COUNTRY ? 'NATIONAL' : 'INTERNATIONAL') ??
    phone
  );
}
