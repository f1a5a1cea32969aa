import { CameraView, type CameraMountError } from 'expo-camera';
import { useEffect, type Ref } from 'react';
import { useCameraReady, useCameraStream } from './cameraAccess';
import type { CameraFault } from './CameraFaultPage';
import { framedStyles } from './Framed';

interface Props {
  ref: Ref<CameraView>;
  onReadyChange: (isReady: boolean) => void;
  onFault: (fault: CameraFault) => void;
}

/** A browser hands over its own exception, and a phone only a message. */
const faultOf = (error: CameraMountError) =>
  'name' in error && error.name === 'NotAllowedError' ? 'refused' : 'busy';

/** Holds the camera for exactly as long as it is mounted. */
export function Viewfinder({ ref, onReadyChange, onFault }: Props) {
  useCameraStream(() => onFault('stopped'));
  const onCameraReady = useCameraReady({
    onReady: () => onReadyChange(true),
    onBusy: () => onFault('busy'),
  });
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <CameraView
      ref={ref}
      facing="back"
      onCameraReady={onCameraReady}
      onMountError={(error) => onFault(faultOf(error))}
      style={framedStyles.layer}
    />
  );
}
