import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { Permission, Permissioned, ScannerViewProps } from '../../src/device';
import { useCodeOutput } from './use-code-output';

async function permission(): Promise<Permission> {
  const status = VisionCamera.cameraPermissionStatus;
  return status === 'authorized' ? 'granted' : status === 'not-determined' ? 'undecided' : 'denied';
}

export const camera: Permissioned = {
  permission,
  requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
};

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A camera must be let go of in the background, or Android hands back a black picture. */
export const useIsInFront = () => useSyncExternalStore(onAppState, () => AppState.currentState === 'active');

export function ScannerView({ torch, onRead, onUnavailable }: ScannerViewProps) {
  const lens = useCameraDevice('back');
  const output = useCodeOutput(onRead);
  const isActive = useIsInFront();
  if (!lens) return null;
  const torchMode = lens.hasTorch ? (torch ? 'on' : 'off') : undefined;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={lens}
      isActive={isActive}
      outputs={[output]}
      torchMode={torchMode}
      onError={onUnavailable}
      enableNativeTapToFocusGesture
    />
  );
}
