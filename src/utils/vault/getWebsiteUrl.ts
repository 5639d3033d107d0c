const WEB_SCHEME_PATTERN = /^https?:\/\/(?=[^/])/i;
const BARE_HOST_PATTERN = /^[^./:@?#\\]+(\.[^./:@?#\\]+)+(:\d+)?([/?#]|$)/;
const MAX_URL_LENGTH = 2048;

/** Returns an http or https URL for `website`, or null for any other scheme or for plain text. */
export function getWebsiteUrl(website: string): string | null {
  const address = website.trim();
  if (address.length > MAX_URL_LENGTH || /\s/.test(address)) return null;
  if (BARE_HOST_PATTERN.test(address)) return `https://${address}`;
  if (!WEB_SCHEME_PATTERN.test(address)) return null;
  // Android matches schemes case-sensitively.
  return address.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}
