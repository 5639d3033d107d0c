import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const APP_MODULE_PATH = '/src/App.tsx';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\//;

function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} contains no Hermes bundle`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundlePath(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // FORBIDDEN_MODULE_PATTERN depends on this path format.
  if (!sources.includes(APP_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}`);
  }
  const byteCount = statSync(bundlePath).size;
  if (byteCount >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, limit ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/ or test/`,
  );
}

execSync(
  `npx expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);
checkBundle('android');
checkBundle('ios');
