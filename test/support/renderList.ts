import { screen } from '@testing-library/react-native';

import { createListUrl } from '@/utils/deepLinks';

import { createListFixture } from './listFixtures';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Renders the app with the list of `createListFixture` open. */
export async function renderList(...parameters: Parameters<typeof createListFixture>) {
  const fixture = await createListFixture(...parameters);
  fixture.device.fakes.linkSource.openUrl(createListUrl(fixture.list.id));
  await renderApp(fixture);
  return fixture;
}

export function getRowNames(state: { checked?: boolean } = {}) {
  return screen.queryAllByRole('checkbox', state).map(({ props }) => props.accessibilityLabel);
}

export async function pressMenuAction(label: string) {
  await pressButton('List menu');
  await pressButton(label);
}
