import { screen } from '@testing-library/react-native';

import { openBankForm, openScanner, scanWithCamera } from '@test/support/scanActions';
import { CARD_TEXT } from '@test/support/scanFixtures';
import { flushEffects, pressButton, runInApp } from '@test/support/userActions';

const RECOGNITION_DURATION_MS = 500;

function readTextSlowly() {
  return new Promise<string>((resolve) => setTimeout(resolve, RECOGNITION_DURATION_MS, CARD_TEXT));
}

describe('results', () => {
  test.each([
    ['', 'No text recognised, try again in better light'],
    ['Thank you for shopping with us', /no card or account details/],
  ])('explains the text %j', async (recognizedText, expectedMessage) => {
    await openBankForm(recognizedText);

    await scanWithCamera();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports a failed capture', async () => {
    const { camera } = await openBankForm();
    camera.store.setState({ failure: 'capture' });

    await scanWithCamera();

    expect(screen.getByText(/Couldn’t read that photo/)).toBeOnTheScreen();
  });

  test('returns to the camera after a cancelled picker', async () => {
    await openBankForm();
    await openScanner();

    await pressButton('Choose a photo');

    expect(screen.getByText(/Fit your card in the frame/)).toBeOnTheScreen();
  });

  test('a second scan replaces the first result', async () => {
    const { textRecognizer } = await openBankForm();
    await scanWithCamera();
    textRecognizer.setReader(async () => 'Sort code 60-16-13');

    await pressButton('Scan again');
    await pressButton('Take photo');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('60-16-13');
  });
});

describe('while reading', () => {
  async function startSlowScan() {
    const fakes = await openBankForm();
    fakes.textRecognizer.setReader(readTextSlowly);
    await scanWithCamera();
    return fakes;
  }

  test('shows progress', async () => {
    await startSlowScan();

    expect(screen.getByText('Reading on this phone…')).toBeOnTheScreen();
  });

  test('ignores a second press of the shutter', async () => {
    const { cachedPhotos } = await startSlowScan();

    await pressButton('Take photo');

    expect(cachedPhotos.size).toBe(1);
  });

  test('deletes the photo after the scanner closes', async () => {
    const { cachedPhotos } = await startSlowScan();

    await pressButton('Close scanner');
    await flushEffects(RECOGNITION_DURATION_MS);

    expect(cachedPhotos.size).toBe(0);
  });

  test('deletes the photo after the vault locks', async () => {
    const { cachedPhotos, vault } = await startSlowScan();

    await runInApp(() => vault.lock('navigation'), RECOGNITION_DURATION_MS);

    expect(cachedPhotos.size).toBe(0);
  });
});

describe('with a blocked permission', () => {
  async function openBlockedScanner() {
    const fakes = await openBankForm();
    fakes.camera.store.setState({ permission: 'blocked' });
    await openScanner();
    return fakes;
  }

  test('links to the settings', async () => {
    const { latestCalls } = await openBlockedScanner();

    await pressButton('Open settings');

    expect(latestCalls.getState().openedSettings).toBe('app');
  });

  test('starts the camera after the settings grant it', async () => {
    const { camera, appLifecycle } = await openBlockedScanner();
    camera.store.setState({ permission: 'granted' });

    await runInApp(() => appLifecycle.emitEvent('resume'));

    expect(camera.store.getState().isRunning).toBe(true);
  });

  test('scans a photo from the gallery', async () => {
    const { photoPicker } = await openBlockedScanner();
    photoPicker.setChooser(async () => 'file:///cache/ImagePicker/card.jpg');

    await pressButton('Choose a photo');

    expect(screen.getByText('Found 3 details')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test.each([
    ['a denied request', { requestResult: 'requestable' }, 'Allow camera'],
    ['a failed start', { failure: 'start' }, 'Retry'],
  ] as const)('starts on a retry after %s', async (_, cameraState, buttonName) => {
    const { camera } = await openBankForm();
    camera.store.setState(cameraState);
    await openScanner();
    camera.store.setState({ requestResult: 'granted', failure: 'none' });

    await pressButton(buttonName);

    expect(camera.store.getState().isRunning).toBe(true);
  });

  test('switches the torch on', async () => {
    const { camera } = await openBankForm();
    await openScanner();

    await pressButton('Turn the torch on');

    expect(camera.store.getState().isTorchOn).toBe(true);
  });

  test('switches the torch off for the review', async () => {
    const { camera } = await openBankForm();
    await openScanner();
    await pressButton('Turn the torch on');

    await pressButton('Take photo');

    expect(camera.store.getState().isTorchOn).toBe(false);
  });

  test('stops on the Android back action', async () => {
    const { camera, backButton } = await openBankForm();
    await openScanner();

    await runInApp(backButton.pressButton);

    expect(camera.store.getState().isRunning).toBe(false);
  });
});
