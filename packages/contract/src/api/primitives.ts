import * as z from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_EMAIL_LENGTH, MAX_PAGE_SIZE } from '../domain/limits';

/** PostgreSQL text cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Lengths are in code points. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  baseSchema: z.ZodString = z.string().trim(),
): z.ZodString {
  return baseSchema
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or a lone surrogate',
    )
    .refine((text) => {
      const { length } = Array.from(text);
      return length >= minLength && length <= maxLength;
    }, `must have between ${minLength} and ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** ISO 8601 allows the year 0000, which PostgreSQL rejects. */
function isSupportedYear(isoText: string): boolean {
  return isoText.startsWith('2');
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
const YEAR_RANGE_MESSAGE = 'year must be between 2000 and 2999';
/** Allows nanoseconds. ISO 8601 allows a fraction of any length, which PostgreSQL rejects. */
const MAX_INSTANT_LENGTH = 30;
export const instantSchema = z.iso
  .datetime()
  .max(MAX_INSTANT_LENGTH)
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE);
export const dateSchema = z.iso.date().refine(isSupportedYear, YEAR_RANGE_MESSAGE);
export const centsSchema = z.int().nonnegative();
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());
export const signedUrlSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(512).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
