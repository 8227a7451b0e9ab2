import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { defineConfig, type Plugin } from 'vite';
import { createBrowserConfig } from '../../vite.config.mts';

// Vite's loadEnv would also read `.env`, which holds the production addresses.
const ENVIRONMENT_FILE = new URL('../../../../.env.development', import.meta.url);

/** The URL is in the page and not in the bundle, so that one build can run against any server. */
function createApiUrlPlugin(): Plugin {
  const fileText = existsSync(ENVIRONMENT_FILE) ? readFileSync(ENVIRONMENT_FILE, 'utf8') : '';
  const { PUBLIC_URL, PORT } = { ...parseEnv(fileText), ...process.env };
  const content = PUBLIC_URL ?? `http://localhost:${PORT ?? 3000}`;
  return {
    name: 'api-url',
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { name: 'api-url', content }, injectTo: 'head' },
    ],
  };
}

export default defineConfig(({ command }) => ({
  ...createBrowserConfig('dev/browser', 'dist/dev-browser', command),
  plugins: [createApiUrlPlugin()],
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  clearScreen: false,
}));
