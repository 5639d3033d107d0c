const RENDER_DELAY_MS = 50;

/** Lets the UI show a progress indicator before synchronous work blocks the JS thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}
