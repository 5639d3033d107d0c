import * as fc from 'fast-check';

import { getWebsiteUrl } from '@/utils/vault/getWebsiteUrl';

test.each([
  ['example.com', 'https://example.com'],
  [' example.com:8443/login?next=a ', 'https://example.com:8443/login?next=a'],
  ['http://router', 'http://router'],
  ['HTTPS://Example.com/Path', 'https://Example.com/Path'],
])('converts "%s" to %s', (website, expectedUrl) => {
  expect(getWebsiteUrl(website)).toBe(expectedUrl);
});

test.each([
  '',
  'the bank’s app',
  'https://',
  'sam@example.com',
  'android://hash@com.example.app/',
  'javascript:alert(1)',
  'file:///notes.txt',
  'tuckbox://list/1',
])('gives no URL for "%s"', (website) => {
  expect(getWebsiteUrl(website)).toBeNull();
});

test('never returns another scheme', () => {
  const unit = fc.constantFrom('http', 's', 'tel', '://', ':', '/', '.', 'a', '@', '1', ' ');

  fc.assert(
    fc.property(fc.string({ unit }), (website) => {
      expect(String(getWebsiteUrl(website))).toMatch(/^(null$|https?:\/\/)/);
    }),
    { numRuns: 1000 },
  );
});
