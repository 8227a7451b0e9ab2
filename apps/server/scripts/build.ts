import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };
import { resolvePackagePath } from '../src/packagePath';

await build({
  entryPoints: [resolvePackagePath('src/main.ts')],
  outfile: resolvePackagePath('dist/main.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  // Workspace packages are TypeScript source, so they are inlined.
  external: Object.keys(packageJson.dependencies).filter(
    (name) => !name.startsWith('@escape-room/'),
  ),
  logLevel: 'info',
});
