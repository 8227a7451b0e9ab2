import { createPrivateKey, type KeyType } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { serviceUrlSchema } from './environment';

function parsePrivateKey(pem: string, expectedKeyType: KeyType): string {
  const keyType = createPrivateKey(pem).asymmetricKeyType;
  if (keyType !== expectedKeyType) {
    throw new Error(`key type must be ${expectedKeyType}; received ${keyType}`);
  }
  return pem;
}

/** Maps a path to the file's parsed content. An issue quotes neither: both can be a key. */
function createFileSchema<Content>(
  description: string,
  parseContent: (text: string) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath, 'utf8'));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      const problem = syscall ? `cannot be read (${code})` : 'has other content';
      context.addIssue(`must be the path of ${description}; the file ${problem}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().transform((pem) => parsePrivateKey(pem, 'rsa')),
  token_uri: serviceUrlSchema,
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const serviceAccountFileSchema = createFileSchema('a service account key in JSON', (text) =>
  serviceAccountSchema.parse(JSON.parse(text)),
);

export const apnsKeyFileSchema = createFileSchema('an APNs .p8 key', (text) =>
  parsePrivateKey(text, 'ec'),
);
