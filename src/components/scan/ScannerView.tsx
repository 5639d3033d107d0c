import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCameraStatus } from '@/hooks/scan/useCameraStatus';
import type { ScanProblem } from '@/hooks/scan/useScan';
import type { CameraHandle } from '@/interfaces/Camera';
import { useServices } from '@/providers/ServicesContext';
import type { PhotoSource } from '@/services/scan/scanPhoto';

import { CameraUnavailableView } from './CameraUnavailableView';
import { CornerGuides } from './CornerGuides';
import { ScannerControls } from './ScannerControls';
import { ScannerFooter } from './ScannerFooter';
import { ScannerHeader } from './ScannerHeader';
import { ScanStatus } from './ScanStatus';
import { SCAN_SUBJECTS, type ScanSubject } from './scanSubjects';

interface ScannerViewProps {
  subject: ScanSubject;
  problem: ScanProblem | null;
  isReading: boolean;
  isReviewing: boolean;
  onScan: (getPhoto: PhotoSource) => void;
  onClose: () => void;
}

export function ScannerView({
  subject,
  problem,
  isReading,
  isReviewing,
  onScan,
  onClose,
}: ScannerViewProps): ReactNode {
  const { camera, photoPicker } = useServices().adapters;
  const { status, requestAccess, reportFailure } = useCameraStatus();
  const cameraRef = useRef<CameraHandle>(null);
  const [isPreviewReady, setIsPreviewReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { title, hint } = SCAN_SUBJECTS[subject];
  const isCard = subject === 'bank';
  const isCameraReady = status === 'granted' && isPreviewReady;
  const isCameraUnavailable = status !== 'granted' && status !== 'pending';
  const pickPhoto = (): void => onScan(photoPicker.pickPhoto);

  function stopPreview(): void {
    setIsPreviewReady(false);
    reportFailure();
  }

  // A flattened view would pass taps to the overlay's backdrop, which closes the scanner.
  return (
    <View role="dialog" aria-label={title} collapsable={false} style={styles.view}>
      {status === 'granted' && (
        <View style={isCard ? styles.cardPreview : StyleSheet.absoluteFill}>
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn && !isReviewing}
            onReady={() => setIsPreviewReady(true)}
            onError={stopPreview}
          />
        </View>
      )}
      <ScannerHeader
        title={title}
        hasTorch={isCameraReady}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onClose={onClose}
      />
      {isCameraUnavailable ? (
        <CameraUnavailableView status={status} onRetry={requestAccess} />
      ) : (
        <CornerGuides isCardShaped={isCard} />
      )}
      <ScannerFooter>
        <ScanStatus
          hint={isCameraUnavailable ? null : hint}
          problem={problem}
          isReading={isReading}
        />
        {isCameraUnavailable ? (
          <Button
            label="Choose a photo"
            icon="images-outline"
            variant="linkOnHeader"
            onPress={pickPhoto}
          />
        ) : (
          <ScannerControls
            isReading={isReading}
            isCameraReady={isCameraReady}
            onTakePhoto={() => onScan(async () => cameraRef.current?.takePhoto() ?? null)}
            onPickPhoto={pickPhoto}
          />
        )}
      </ScannerFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // Autofocus weighs the centre of the preview, which the sensor's own ratio puts inside the guides.
  cardPreview: { position: 'absolute', width: '100%', aspectRatio: 3 / 4 },
});
