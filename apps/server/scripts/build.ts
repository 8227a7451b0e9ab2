import { resolvePackagePath } from '../src/packagePath';
import { bundleServer } from './bundleServer';

await bundleServer(resolvePackagePath('src/main.ts'), resolvePackagePath('dist/main.js'));
