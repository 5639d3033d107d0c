import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { renderComponent } from '@test/support/renderComponent';

test.each([
  [1, 'Dark'],
  [2, 'Dark · For every screen'],
])('at font scale %d, shows the value as "%s"', async (fontScale, expectedText) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderComponent(
    <SettingsRow icon="moon" title="Appearance" subtitle="For every screen" value="Dark" />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
