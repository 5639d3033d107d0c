import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraStatus } from '@/hooks/scan/useCameraStatus';
import type { ScanProblem } from '@/hooks/scan/useScan';
import type { CameraHandle } from '@/interfaces/Camera';
import { useServices } from '@/providers/ServicesContext';
import type { PhotoSource } from '@/services/scan/scanPhoto';

import { CameraUnavailableView } from './CameraUnavailableView';
import { CornerGuides } from './CornerGuides';
import { ScannerControls } from './ScannerControls';
import { ScannerHeader } from './ScannerHeader';
import { ScanStatus } from './ScanStatus';
import { SCAN_SUBJECTS, type ScanSubject } from './scanSubjects';

const GALLERY_HINT = 'You can still scan a photo from your gallery.';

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
  const isCameraReady = status === 'granted' && isPreviewReady;
  const isCameraUnavailable = status !== 'granted' && status !== 'pending';
  return (
    <View role="dialog" aria-label={title} style={styles.view}>
      {status === 'granted' && (
        <camera.Preview
          ref={cameraRef}
          isTorchOn={isTorchOn && !isReviewing}
          onReady={() => setIsPreviewReady(true)}
          onError={reportFailure}
        />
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
        <CornerGuides isCardShaped={subject === 'bank'} />
      )}
      <ScannerControls
        isReading={isReading}
        isCameraReady={isCameraReady}
        onTakePhoto={() => onScan(async () => cameraRef.current?.takePhoto() ?? null)}
        onPickPhoto={() => onScan(photoPicker.pickPhoto)}
      >
        <ScanStatus
          hint={isCameraUnavailable ? GALLERY_HINT : hint}
          problem={problem}
          isReading={isReading}
        />
      </ScannerControls>
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
