import type { Formatters } from '@/utils/createFormatters';

/** Uses decimal units, as the phones' file managers do. */
export function formatByteCount(byteCount: number, { formatNumber }: Formatters): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  return `${formatNumber(Math.round(kilobyteCount / 100) / 10)} MB`;
}
