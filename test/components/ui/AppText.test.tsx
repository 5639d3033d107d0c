import { render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';

test('aria-live sets the native live region', () => {
  render(<AppText aria-live="polite">Strong</AppText>);

  expect(screen.getByText('Strong')).toHaveProp('accessibilityLiveRegion', 'polite');
});
