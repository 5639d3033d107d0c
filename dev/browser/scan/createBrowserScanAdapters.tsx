import type { Adapters } from '@/interfaces/Adapters';
import type { CameraPreviewProps } from '@/interfaces/Camera';
import { base64 } from '@scure/base';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { chooseBrowserFile } from '@dev/browser/chooseBrowserFile';
import type { ScanFakes } from '@dev/fakes/createScanFakes';

import { renderScene } from './renderScene';
import { SceneView } from './SceneView';
import { tesseractRecognizer } from './tesseractRecognizer';

async function chooseImageUri(): Promise<string | null> {
  const file = await chooseBrowserFile('image/*');
  return file && `data:application/octet-stream;base64,${base64.encode(file.bytes)}`;
}

/** Gives the fake camera and picker real images, and recognises them with tesseract.js. */
export function createBrowserScanAdapters({
  camera,
  photoPicker,
}: ScanFakes): Pick<Adapters, 'camera' | 'photoPicker' | 'textRecognizer'> {
  camera.setSceneRenderer(renderScene);
  photoPicker.setChooser(chooseImageUri);

  function Preview(props: CameraPreviewProps): ReactNode {
    const scene = useStore(camera.store, (state) => state.scene);
    return (
      <>
        <camera.Preview {...props} />
        <SceneView scene={scene} isTorchOn={props.isTorchOn} />
      </>
    );
  }

  return { camera: { ...camera, Preview }, photoPicker, textRecognizer: tesseractRecognizer };
}
