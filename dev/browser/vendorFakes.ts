const STORAGE_KEY = 'tuckbox.areVendorFakesEnabled';

/** When false, the preview passes null for `adSlot` and `billing`, as production does. */
export function areVendorFakesEnabled(): boolean {
  return localStorage.getItem(STORAGE_KEY) !== 'false';
}

/** Reloads the page, because the app receives its adapters once, at start-up. */
export function toggleVendorFakes(): void {
  localStorage.setItem(STORAGE_KEY, String(!areVendorFakesEnabled()));
  location.reload();
}
