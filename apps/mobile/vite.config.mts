import { fileURLToPath } from 'node:url';
import { defineConfig, type UserConfig } from 'vite';

// Third-party React Native packages ship their browser implementation in `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export function createBrowserConfig(
  entryDirectory: string,
  outputDirectory: string,
  command: 'build' | 'serve',
): UserConfig {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root: resolvePath(entryDirectory),
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
    build: {
      outDir: resolvePath(outputDirectory),
      emptyOutDir: true,
      // The Content Security Policy allows assets from the same origin only.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 1500,
      rolldownOptions: {
        onLog(level, log, writeLog) {
          // "use client" matters only to React Server Components.
          if (log.code !== 'MODULE_LEVEL_DIRECTIVE') writeLog(level, log);
        },
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  ...createBrowserConfig('browser', 'dist/browser', command),
  base: '/app/',
}));
