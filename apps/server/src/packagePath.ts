import { createRequire } from 'node:module';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@escape-room/server/package.json'),
);

/** Resolves a path relative to apps/server, both from source and from the production bundle. */
export function resolvePackagePath(relativePath: string): string {
  return path.join(PACKAGE_DIRECTORY, relativePath);
}
