import * as z from 'zod';

// React Native's URL constructor accepts any string, so z.url() cannot validate on a phone.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d+)?$/;

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

const releaseSettingsSchema = z.strictObject({
  apiUrl: z
    .string()
    .regex(HTTPS_ORIGIN_PATTERN, {
      error: ({ input }) => `Expected an HTTPS origin without a path; received "${input}"`,
    })
    .refine(
      (apiUrl) => !apiUrl.endsWith('.invalid'),
      "Replace the placeholder with the server's PUBLIC_URL",
    ),
  google: z
    .strictObject({
      webClientId: googleClientIdSchema,
      iosClientId: googleClientIdSchema.nullable(),
    })
    .nullable(),
  push: z.strictObject({ android: z.boolean(), ios: z.boolean() }),
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export function parseReleaseSettings(json: unknown): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`apps/mobile/release.json is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
