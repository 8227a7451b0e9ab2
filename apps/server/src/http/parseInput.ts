import type * as z from 'zod';
import { ApiError } from './ApiError';

/** Throws invalid_input with one entry per field; rootName stands for the value as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  rootName: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const messagesByField = new Map<string, string[]>();
  for (const issue of result.error.issues) {
    const isUnknownField = issue.code === 'unrecognized_keys';
    const paths = isUnknownField ? issue.keys.map((key) => [...issue.path, key]) : [issue.path];
    for (const path of paths) {
      const fieldName = path.join('.') || rootName;
      const message = isUnknownField ? 'is not an accepted field' : issue.message;
      messagesByField.set(fieldName, [...(messagesByField.get(fieldName) ?? []), message]);
    }
  }
  const summary = [...messagesByField]
    .map(([fieldName, messages]) => `${fieldName}: ${messages.join(', ')}`)
    .join('; ');
  throw new ApiError('invalid_input', summary, {
    fieldErrors: Object.fromEntries(messagesByField),
  });
}
