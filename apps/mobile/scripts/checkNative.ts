// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { assertProductionModules } from './assertProductionModules';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_ROOT = path.resolve(APP_DIRECTORY, '../..');
const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, '.cache/check-native');
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { cwd: APP_DIRECTORY, encoding: 'utf8' });
}

function runPackageCli(cliPath: string, args: string[]): string {
  return runCommand(process.execPath, [path.join(NODE_MODULES_DIRECTORY, cliPath), ...args]);
}

function createOutputDirectory(name: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

function checkSourceMaps(directory: string): void {
  const modulePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const mapPath = path.join(directory, fileName);
      const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
      return sources.map((source) => path.resolve(path.dirname(mapPath), source));
    });
  assertProductionModules(modulePaths, REPOSITORY_ROOT);
  console.log(
    `${path.basename(directory)}: ${modulePaths.length} modules, none from dev/ or test/`,
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(runPackageCli('react-native/cli.js', ['config'])) as AutolinkingConfig;
  const nativePackages = Object.entries(config.dependencies);
  if (nativePackages.length === 0) throw new Error('Autolinking found no native package');
  for (const [packageName, { platforms }] of nativePackages) {
    const unlinkedPlatform = PLATFORMS.find((platform) => !platforms[platform]);
    if (unlinkedPlatform) throw new Error(`${packageName} is not linked on ${unlinkedPlatform}`);
  }
  console.log(`autolinking: ${nativePackages.length} packages on both platforms`);
}

function checkCodegen(): void {
  const directory = createOutputDirectory('codegen');
  runPackageCli('react-native/cli.js', ['codegen', '--platform=all', `--outputPath=${directory}`]);
  console.log('codegen: generated for both platforms');
}

function checkPhoneBundle(platform: string): void {
  const directory = createOutputDirectory(platform);
  const bundlePath = path.join(directory, 'index.bundle');
  runPackageCli('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified input to Hermes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);
  checkSourceMaps(directory);
  const hermescPath = `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const hermescArgs = ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath];
  runCommand(path.join(NODE_MODULES_DIRECTORY, hermescPath), hermescArgs);
  console.log(`${platform}: compiled with Hermes`);
}

function checkBrowserBundle(): void {
  const directory = createOutputDirectory('browser');
  runPackageCli('vite/bin/vite.js', ['build', '--sourcemap', `--outDir=${directory}`]);
  checkSourceMaps(directory);
}

checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkPhoneBundle);
checkBrowserBundle();
