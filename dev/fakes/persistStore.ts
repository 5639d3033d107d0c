import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

const encodedBytesSchema = z.strictObject({ utf8Text: z.string() });

function encodeBytes(_key: string, value: unknown): unknown {
  return value instanceof Uint8Array ? { utf8Text: new TextDecoder().decode(value) } : value;
}

function decodeBytes(_key: string, value: unknown): unknown {
  const encodedBytes = encodedBytesSchema.safeParse(value).data;
  return encodedBytes ? new TextEncoder().encode(encodedBytes.utf8Text) : value;
}

/** Keeps a fake's state, which consists of JSON values and UTF-8 bytes, in `localStorage`. */
export function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = `tuckbox.${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}', decodeBytes));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state, encodeBytes)));
}
