import type { Camera, CameraPreviewProps } from '@/interfaces/Camera';
import type { Permission } from '@/interfaces/Permission';
import type { TemporaryPhoto } from '@/interfaces/TemporaryPhoto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const CAMERA_SCENES = ['card', 'statement', 'book page', 'blank'] as const;
export type CameraScene = (typeof CAMERA_SCENES)[number];

interface FakeCameraState {
  permission: Permission;
  /** The value that a request gives to a `requestable` permission. */
  requestResult: Permission;
  failure: 'none' | 'start' | 'capture';
  scene: CameraScene;
  isRunning: boolean;
  isTorchOn: boolean;
}

export interface FakeCamera extends Camera {
  store: StoreApi<FakeCameraState>;
  /** Sets the function that returns the image URI of a scene. */
  setSceneRenderer: (renderScene: (scene: CameraScene) => Promise<string>) => void;
}

export function createFakeCamera(createPhoto: (uri: string) => TemporaryPhoto): FakeCamera {
  let renderScene = async (scene: CameraScene): Promise<string> =>
    `file:///cache/Camera/${scene}.jpg`;
  const store = createStore<FakeCameraState>(() => ({
    permission: 'requestable',
    requestResult: 'granted',
    failure: 'none',
    scene: 'card',
    isRunning: false,
    isTorchOn: false,
  }));

  async function takePhoto(): Promise<TemporaryPhoto> {
    const { isRunning, failure, scene } = store.getState();
    if (!isRunning || failure === 'capture') {
      throw new Error(`takePhoto failed: isRunning is ${isRunning}, failure is ${failure}`);
    }
    return createPhoto(await renderScene(scene));
  }

  function Preview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): null {
    const reportStart = useEffectEvent((isRunning: boolean) => (isRunning ? onReady() : onError()));
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => store.setState({ isTorchOn }), [isTorchOn]);
    useEffect(() => {
      const { permission, failure } = store.getState();
      const isRunning = permission === 'granted' && failure !== 'start';
      store.setState({ isRunning });
      reportStart(isRunning);
      return () => store.setState({ isRunning: false, isTorchOn: false });
    }, []);
    return null;
  }

  return {
    store,
    Preview,
    setSceneRenderer(nextRenderer) {
      renderScene = nextRenderer;
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, requestResult } = store.getState();
      if (permission === 'requestable') store.setState({ permission: requestResult });
      return store.getState().permission;
    },
  };
}
