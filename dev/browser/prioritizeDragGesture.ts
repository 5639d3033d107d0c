const DRAG_HANDLE_SELECTOR = "[aria-label^='Reorder ']";
// Above the drag's activation distance of 12, and below the scroll gesture's 15.
const FIRST_MOVE_DISTANCE = 13;

/**
 * In a browser, react-native-gesture-handler activates a list's scroll gesture even while
 * scrolling is disabled, which cancels a drag that starts fast. A short synthetic move before the
 * first real one activates the drag first.
 */
export function prioritizeDragGesture(): void {
  let handleDownEvent: PointerEvent | null = null;

  function recordPointerDown(event: PointerEvent): void {
    const isHandle = event.target instanceof Element && event.target.closest(DRAG_HANDLE_SELECTOR);
    handleDownEvent = isHandle ? event : null;
  }

  function dispatchFirstMove(event: PointerEvent): void {
    if (!handleDownEvent || event.buttons === 0) return;
    const { target, pointerId, pointerType, buttons, clientX, clientY } = handleDownEvent;
    handleDownEvent = null;
    const offsetY = event.clientY < clientY ? -FIRST_MOVE_DISTANCE : FIRST_MOVE_DISTANCE;
    const fields = { pointerId, pointerType, buttons, clientX, clientY: clientY + offsetY };
    target?.dispatchEvent(new PointerEvent('pointermove', { ...fields, bubbles: true }));
  }

  document.addEventListener('pointerdown', recordPointerDown, { capture: true });
  document.addEventListener('pointermove', dispatchFirstMove, { capture: true });
}
