import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUT_NAMES = ['app.config.ts', 'assets', 'package.json', 'plugins'];

function runExpoTool(toolName: string, toolArguments: string[], workingDirectory: string) {
  const toolPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', toolName);
  return execFileSync(process.execPath, [toolPath, ...toolArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates android/ and ios/ in a new temporary directory, and returns its path. */
export function generateNativeProject() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tuckbox-prebuild-'));
  for (const name of PREBUILD_INPUT_NAMES) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory);
  return outputDirectory;
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runExpoTool('autolinking', [command, '--platform', platform, '--json'], PROJECT_DIRECTORY),
  );
}

export function resolveExpoModules(platform: 'android' | 'apple') {
  return runAutolinking('resolve', platform).modules;
}

/** Returns the Gradle project directories of the Expo modules and the React Native libraries. */
export function resolveAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...resolveExpoModules('android').flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
