import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_WIDGET_CONTENTS } from '@dev/sampleData/sampleWidgetContents';
import { buildNativeTree } from '@dev/widgets/buildNativeTree';
import { BIRTHDAYS_WIDGET, CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';
import {
  generateNativeProject,
  resolveAndroidLibraryDirectories,
} from '@test/support/nativeProject';
import { DEFAULT_METRICS, flattenProps } from '@test/support/widgetTrees';

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = generateNativeProject();
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getAndroidPath(relativePath: string) {
  return path.join(outputDirectory, 'android/app/src/main', relativePath);
}

async function readManifest(manifestPath = getAndroidPath('AndroidManifest.xml')) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return manifest;
}

async function readApplication() {
  return (await readManifest()).application[0];
}

async function readActivity(name: string) {
  return (await readApplication()).activity.find(({ $ }) => $['android:name'] === name);
}

/** Applies Gradle's merge rule. Libraries that Gradle downloads from Maven are not included. */
async function readMergedPermissions() {
  const libraryManifestPaths = resolveAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all([readManifest(), ...libraryManifestPaths.map(readManifest)]);
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const names = new Set<string>(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function readPlist(fileName: string) {
  return plist.parse(readFileSync(path.join(outputDirectory, 'ios/Tuckbox', fileName), 'utf8'));
}

describe('Android', () => {
  test('has no microphone, contact-writing, media-reading or overlay permission', async () => {
    expect(await readMergedPermissions()).toEqual([
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('excludes app data from system backups and device transfers', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('handles only the tuckbox URL scheme', async () => {
    const intentFilters = (await readActivity('.MainActivity'))['intent-filter'];

    expect(intentFilters.flatMap(({ data }) => data ?? [])).toEqual([
      { $: { 'android:scheme': 'tuckbox' } },
    ]);
  });

  test('declares both widgets under the names that the app draws', async () => {
    const receivers = (await readApplication()).receiver;

    expect(receivers.map(({ $ }) => $['android:name'])).toEqual([
      `.widget.${CHECKLIST_WIDGET.name}`,
      `.widget.${BIRTHDAYS_WIDGET.name}`,
    ]);
  });

  test.each([
    ['checklistwidget', 'android:configure', 'app.tuckbox.WidgetConfigurationActivity'],
    ['checklistwidget', 'android:previewImage', '@drawable/checklistwidget_preview'],
    ['birthdayswidget', 'android:updatePeriodMillis', '1800000'],
    ['birthdayswidget', 'android:previewImage', '@drawable/birthdayswidget_preview'],
  ])('%s has %s="%s"', async (resourceName, attributeName, expectedValue) => {
    const providerPath = getAndroidPath(`res/xml/widgetprovider_${resourceName}.xml`);

    const provider = (await XML.readXMLAsync({ path: providerPath }))['appwidget-provider'];

    expect(provider.$[attributeName]).toBe(expectedValue);
  });

  test('finishes the configuration activity when the user leaves it', async () => {
    const activity = await readActivity('.WidgetConfigurationActivity');

    expect(activity.$['android:noHistory']).toBe('true');
  });

  test('does not recreate the configuration activity when the appearance is applied', async () => {
    const activity = await readActivity('.WidgetConfigurationActivity');

    expect(activity.$['android:configChanges']).toContain('uiMode');
  });

  test('bundles exactly the fonts that the widgets use', () => {
    const fontFileNames = Object.values(SAMPLE_WIDGET_CONTENTS)
      .map((content) =>
        buildNativeTree(
          { id: '1', metrics: DEFAULT_METRICS, appearance: 'system', content },
          'light',
        ),
      )
      .flatMap(flattenProps)
      .flatMap(({ fontFamily }) => (fontFamily ? `${fontFamily}.ttf` : []));

    expect(new Set(readdirSync(getAndroidPath('assets/fonts')))).toEqual(new Set(fontFileNames));
  });
});

describe('iOS', () => {
  test('has a worded text for each permission, and none for the microphone', () => {
    const entries = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Tuckbox uses the camera to /),
      NSContactsUsageDescription: expect.stringMatching(/^Tuckbox reads names and birthdays /),
      NSFaceIDUsageDescription: expect.stringMatching(/^Tuckbox uses Face ID to /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tuckbox reads the text in a photo /),
      // A build phase removes this key from release builds, provided that it has the default text.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  test('has the build phase that removes the local network permission from releases', () => {
    const projectPath = path.join(outputDirectory, 'ios/Tuckbox.xcodeproj/project.pbxproj');

    expect(readFileSync(projectPath, 'utf8')).toContain('Strip Local Network Keys for Release');
  });

  test('registers no URL scheme of the dev client', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['tuckbox', 'app.tuckbox'] },
    ]);
  });

  test('has no push entitlement', () => {
    expect(readPlist('Tuckbox.entitlements')).toEqual({});
  });
});
