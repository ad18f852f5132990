import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { SelfieViewProps } from '../../src/device';
import { useIsInFront } from './camera';
import { shrunkPhoto } from './pick-files';

export function SelfieView({ facing, onReady, onUnavailable }: SelfieViewProps) {
  const lens = useCameraDevice(facing);
  const output = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg' });
  const isActive = useIsInFront();
  if (!lens) return null;

  async function capture() {
    const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
    return shrunkPhoto(`file://${filePath}`);
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={lens}
      isActive={isActive}
      outputs={[output]}
      onStarted={() => onReady({ capture })}
      onError={onUnavailable}
    />
  );
}
