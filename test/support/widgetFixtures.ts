import { setImmediate } from 'node:timers/promises';

import { buildNativeTree } from '@dev/widgets/buildNativeTree';
import { createFakeLauncher, type LauncherWidget } from '@dev/widgets/createFakeLauncher';
import { BIRTHDAYS_WIDGET, CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';

import { getDriveBackups } from './backupFixtures';
import { createPerson } from './birthdayFixtures';
import { createTestServices } from './createTestDevice';
import { createListFixture } from './listFixtures';
import { DEFAULT_METRICS, flattenProps, getWidgetTexts } from './widgetTrees';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Adds `widget` to the home screen, and returns the user's actions on it. */
export async function addWidget(
  services: TestServices,
  widget: LauncherWidget,
  loadServices = async () => services,
) {
  const { fakes } = services.device;
  const launcher = createFakeLauncher(fakes, loadServices);
  await launcher.putWidget(widget, DEFAULT_METRICS);

  function getTree() {
    return buildNativeTree(
      fakes.widgetHost.store.getState().snapshotByWidgetId[widget.id]!,
      'light',
    );
  }

  /** Waits for the updates that earlier writes have triggered. */
  async function readTree() {
    await setImmediate();
    return getTree();
  }

  /** The returned function stays valid after a redraw, like a tap that Android has queued. */
  function getTapAction(label: string) {
    const props = flattenProps(getTree()).find(
      ({ accessibilityLabel }) => accessibilityLabel === label,
    );
    if (!props) throw new Error(`No widget node has accessibilityLabel "${label}"`);
    return () => launcher.clickNode(widget, props);
  }

  return {
    id: widget.id,
    readTree,
    readTexts: async () => getWidgetTexts(await readTree()),
    getTapAction,
    tapControl: (label: string) => getTapAction(label)(),
    sendUpdate: () => launcher.sendUpdate(widget),
    removeWidget: () => launcher.removeWidget(widget),
  };
}

/** As `createListFixture`, with a widget that shows the list. */
export async function createListWidgetFixture(...parameters: Parameters<typeof createListFixture>) {
  const fixture = await createListFixture(...parameters);
  fixture.widgets.selectList(CHECKLIST_WIDGET.id, fixture.list.id);
  return { ...fixture, widget: await addWidget(fixture, CHECKLIST_WIDGET) };
}

/** Each argument overrides `createPerson`. */
export async function createBirthdaysWidgetFixture(
  ...overrides: Parameters<typeof createPerson>[0][]
) {
  const services = await createTestServices();
  const people = overrides.map((fields) => services.birthdays.addPerson(createPerson(fields)));
  return { ...services, people, widget: await addWidget(services, BIRTHDAYS_WIDGET) };
}

/** Returns the content of the backup file. */
export async function runFirstBackup(services: TestServices) {
  await services.backup.connectDrive();
  await services.backup.runBackup();
  return getDriveBackups(services)[0];
}
