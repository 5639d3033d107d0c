import { base64 } from '@scure/base';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

const encodedBytesSchema = z.strictObject({ base64Text: z.string() });

function encodeBytes(_key: string, value: unknown): unknown {
  return value instanceof Uint8Array ? { base64Text: base64.encode(value) } : value;
}

function decodeBytes(_key: string, value: unknown): unknown {
  const encodedBytes = encodedBytesSchema.safeParse(value).data;
  return encodedBytes ? base64.decode(encodedBytes.base64Text) : value;
}

/** Keeps a fake's state, which consists of JSON values and byte arrays, in `localStorage`. */
export function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = `tuckbox.${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}', decodeBytes));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state, encodeBytes)));
}
