import { render, screen } from '@testing-library/react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';

test('a screen reader receives the percentage', () => {
  render(<ProgressBar label="Checked items" progress={0.25} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});
