import path from 'node:path';

const APP_MODULE = path.join('apps', 'mobile', 'src', 'App.tsx');

function isDevelopmentModule(relativePath: string): boolean {
  const segments = relativePath.split(path.sep);
  return (
    !segments.includes('node_modules') && (segments.includes('dev') || segments.includes('test'))
  );
}

/** Throws if modulePaths, which are absolute, include a module of a dev/ or test/ directory. */
export function assertProductionModules(modulePaths: string[], repositoryRoot: string): void {
  const relativePaths = modulePaths.map((modulePath) => path.relative(repositoryRoot, modulePath));
  // An empty or misresolved source map would otherwise pass.
  if (!relativePaths.includes(APP_MODULE)) {
    throw new Error(`The source maps do not list ${APP_MODULE}`);
  }
  const developmentModules = relativePaths.filter(isDevelopmentModule);
  if (developmentModules.length > 0) {
    throw new Error(`The bundle contains development modules: ${developmentModules.join(', ')}`);
  }
}
