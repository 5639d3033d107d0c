import type { Scenario, ScenarioContext } from '../Scenario';

const CSV_TEXT = `Group,Title,Username,Password,URL,Notes
Root,Council tax,sam.rivera,t4Kp-9wQz,https://council.example,
Root,Music,sam@example.com,Zr7!mmA2,https://music.example,
Root,Wi-Fi at the cottage,,,,Behind the router
Root,Music,sam@example.com,Zr7!mmA2,https://music.example,
Root/Recycle Bin,Old forum,sam,hunter2,https://forum.example,`;

const LARGE_CSV_TEXT = [
  'name,username,password',
  'Exported on 8 January',
  'Unquoted comma,sam,pass,word',
  ...Array.from(
    { length: 19_998 },
    (_, index) => `Regional water and sewerage account ${index},sam.rivera.home@mail.example,pw`,
  ),
].join('\n');

async function chooseFile({ page, pressButton }: ScenarioContext, content: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(/^Choose (a|another) file$/),
  ]);
  await chooser.setFiles({
    name: 'Passwords.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'vault-import',
    dataSet: 'typical',
    async runSteps(context) {
      const { captureScreen, openTab, pressButton } = context;
      await openTab('Vault');
      await pressButton('New entry');
      await pressButton('Import passwords');
      await captureScreen('vault-import-start');
      await chooseFile(context, 'name,phone\nSam,555 0100');
      await captureScreen('vault-import-refused');
      await chooseFile(context, CSV_TEXT);
      await captureScreen('vault-import-preview');
      await pressButton('Import 3 entries');
      await captureScreen('vault-import-done');
      await pressButton('Done');
      await pressButton('New entry');
      await pressButton('Import passwords');
      await chooseFile(context, CSV_TEXT);
      await captureScreen('vault-import-nothing-new');
      await chooseFile(context, LARGE_CSV_TEXT);
      await captureScreen('vault-import-extreme');
    },
  },
];
