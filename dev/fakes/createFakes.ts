import { createFakeBilling, type FakeBilling } from '@test/fakes/createFakeBilling';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBackButton, type FakeBackButton } from './createFakeBackButton';
import { createFakeContactSource, type FakeContactSource } from './createFakeContactSource';
import { createFakeDriveStore, type FakeDriveStore } from './createFakeDriveStore';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSharing, type FakeFileSharing } from './createFakeFileSharing';
import { createFakeKeyStore, type FakeKeyStore } from './createFakeKeyStore';
import { createFakeLinkSource, type FakeLinkSource } from './createFakeLinkSource';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './createFakeNotificationScheduler';
import { createFakeWidgetHost, type FakeWidgetHost } from './createFakeWidgetHost';
import { createRecordingFakes, type RecordingFakes } from './createRecordingFakes';
import { createScanFakes, type ScanFakes } from './createScanFakes';
import packageJson from '../../package.json';

/** The fakes that the browser preview and the tests share, under their names in `Adapters`. */
export interface Fakes extends RecordingFakes, ScanFakes {
  appLifecycle: FakeAppLifecycle;
  appVersion: string;
  backButton: FakeBackButton;
  billing: FakeBilling;
  contactSource: FakeContactSource;
  driveStore: FakeDriveStore;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  keyStore: FakeKeyStore;
  linkSource: FakeLinkSource;
  notificationScheduler: FakeNotificationScheduler;
  widgetHost: FakeWidgetHost;
}

export function createFakes(): Fakes {
  return {
    ...createRecordingFakes(),
    ...createScanFakes(),
    appLifecycle: createFakeAppLifecycle(),
    appVersion: packageJson.version,
    backButton: createFakeBackButton(),
    billing: createFakeBilling(),
    contactSource: createFakeContactSource(),
    driveStore: createFakeDriveStore(),
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    keyStore: createFakeKeyStore(),
    linkSource: createFakeLinkSource(),
    notificationScheduler: createFakeNotificationScheduler(),
    widgetHost: createFakeWidgetHost(),
  };
}
