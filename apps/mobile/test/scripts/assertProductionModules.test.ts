import path from 'node:path';
import { assertProductionModules } from '../../scripts/assertProductionModules';

const REPOSITORY_ROOT = path.resolve('/home/dev/test/repository');
const APP_MODULE = 'apps/mobile/src/App.tsx';

function checkModules(relativePaths) {
  assertProductionModules(
    relativePaths.map((relativePath) => path.join(REPOSITORY_ROOT, relativePath)),
    REPOSITORY_ROOT,
  );
}

it('ignores dev/ and test/ directories above the repository or in node_modules', () => {
  expect(() =>
    checkModules([APP_MODULE, 'apps/mobile/src/device/buildMapUrl.ts', 'node_modules/a/dev/b.js']),
  ).not.toThrow();
});

it.each(['apps/mobile/dev/fakeGoogleIdentity.tsx', 'packages/contract/test/factories.ts'])(
  'rejects %s',
  (modulePath) => {
    expect(() => checkModules([APP_MODULE, modulePath])).toThrow(path.normalize(modulePath));
  },
);

it('rejects a module list that lacks the app', () => {
  expect(() => checkModules([])).toThrow('do not list');
});
