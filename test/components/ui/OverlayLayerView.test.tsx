import { screen } from '@testing-library/react-native';

import { OverlayLayerView } from '@/components/ui/OverlayLayerView';
import { renderComponent } from '@test/support/renderComponent';
import { runInApp } from '@test/support/userActions';

const LAYER = (
  <OverlayLayerView isVisible isTopLayer>
    {null}
  </OverlayLayerView>
);

function hasExitAnimation() {
  return screen.root.findAll((node) => node.props.exiting !== undefined).length > 0;
}

test('a layer has an exit animation', async () => {
  await renderComponent(LAYER);

  expect(hasExitAnimation()).toBe(true);
});

test('a layer that has been in the background has no exit animation', async () => {
  const { device } = await renderComponent(LAYER);

  await runInApp(() => device.fakes.appLifecycle.emitEvent('background'));

  expect(hasExitAnimation()).toBe(false);
});
