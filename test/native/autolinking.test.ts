import { resolveExpoModules } from '@test/support/nativeProject';

test.each([
  [
    'android',
    {
      projects: [
        { modules: [{ classifier: 'app.tuckbox.secureclipboard.SecureClipboardModule' }] },
      ],
    },
  ],
  [
    'apple',
    { pods: [{ podName: 'SecureClipboard' }], modules: [{ class: 'SecureClipboardModule' }] },
  ],
] as const)('autolinking resolves modules/secure-clipboard for %s', (platform, expectedModule) => {
  const modules = resolveExpoModules(platform);

  expect(modules.find(({ packageName }) => packageName === 'secure-clipboard')).toMatchObject(
    expectedModule,
  );
});
