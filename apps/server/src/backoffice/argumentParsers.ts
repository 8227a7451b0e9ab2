import { createTextSchema, dateSchema, emailSchema } from '@escape-room/contract';
import { InvalidArgumentError } from 'commander';
import type * as z from 'zod';

const MAX_REASON_LENGTH = 200;

/** description completes the sentence "It must be …". */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  description: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`It must be ${description}.`);
  };
}

export const parseDateArgument = createArgumentParser(dateSchema, 'a valid YYYY-MM-DD date');
export const parseEmailArgument = createArgumentParser(emailSchema, 'an email address');
export const parseReasonArgument = createArgumentParser(
  createTextSchema(1, MAX_REASON_LENGTH),
  `a text of 1 to ${MAX_REASON_LENGTH} characters`,
);
