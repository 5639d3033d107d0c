import type { Fakes } from '@dev/fakes/createFakes';

/** Maps tab visibility to the app lifecycle, and the Escape key to Android's back action. */
export function connectBrowserEvents({ appLifecycle, backButton }: Fakes): void {
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emitEvent(document.hidden ? 'background' : 'resume'),
  );
  document.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') backButton.pressButton();
  });
}
