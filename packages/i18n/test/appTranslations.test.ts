import { HTTP_STATUS_BY_ERROR_CODE } from '@escape-room/contract';
import { expect, it } from 'vitest';
import { getAppTranslations } from '../src/app';
import { errorText } from '../src/app/errors';

function mapToPlaceholders(value) {
  if (typeof value === 'string') return new Set(value.match(/\{\{.*?\}\}/g));
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapToPlaceholders(child)]),
  );
}

it('uses the same placeholders in Spanish as in English', () => {
  expect(mapToPlaceholders(getAppTranslations('es'))).toEqual(
    mapToPlaceholders(getAppTranslations('en')),
  );
});

it('translates every error code of the API', () => {
  const untranslatedCodes = Object.keys(HTTP_STATUS_BY_ERROR_CODE).filter(
    (code) => !(code in errorText.en.codes),
  );
  expect(untranslatedCodes).toEqual([]);
});
