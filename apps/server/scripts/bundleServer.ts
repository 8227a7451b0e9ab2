import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

/** outputPath must be under apps/server, from where the bundle resolves its dependencies. */
export async function bundleServer(
  entryPath: string,
  outputPath: string,
  extraExternalNames: string[] = [],
): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    sourcesContent: false,
    // Workspace packages are TypeScript source, so they are inlined.
    external: [...Object.keys(packageJson.dependencies), ...extraExternalNames].filter(
      (name) => !name.startsWith('@escape-room/'),
    ),
  });
}
