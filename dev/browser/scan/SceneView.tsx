import { type ReactNode, useEffect, useState } from 'react';

import type { CameraScene } from '@dev/fakes/createFakeCamera';

import { renderScene } from './renderScene';

interface SceneViewProps {
  scene: CameraScene;
  isTorchOn: boolean;
}

/** Shows a sample image at the position of the scanner's corner guides. */
export function SceneView({ scene, isTorchOn }: SceneViewProps): ReactNode {
  const [imageUri, setImageUri] = useState<string>();
  useEffect(() => void renderScene(scene).then(setImageUri), [scene]);
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        padding: '108px 32px 0',
        overflow: 'hidden',
        background: '#111111',
        filter: isTorchOn ? 'brightness(1.4)' : undefined,
      }}
    >
      {imageUri && (
        <img alt={`Sample ${scene}`} src={imageUri} style={{ width: '100%', borderRadius: 14 }} />
      )}
    </div>
  );
}
