import { msg } from '@erp/domain/core/text';
import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useState } from 'react';
import { View } from 'react-native';
import { useDevice, type DeviceFile, type SelfieViewProps, type Shutter } from '../../device';
import { PermissionGate } from '../../kit/permission-gate';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { words, type Label } from '../../ui/language';
import { radius, space, themed } from '../../ui/theme';
import { Txt } from '../../ui/txt';

const m = {
  why: msg(
    'Cần máy ảnh để chụp khuôn mặt, nhờ đó biết đúng người đang chấm công.',
    'The camera is needed to photograph the face, which shows who is clocking in.',
  ),
  allow: msg('Bật máy ảnh', 'Turn on the camera'),
  flip: msg('Đổi máy ảnh', 'Switch camera'),
  unavailable: msg(
    'Không dùng được máy ảnh. Hãy đóng các ứng dụng đang dùng nó rồi thử lại.',
    'The camera cannot be used. Close other apps that use it, and try again.',
  ),
};

const useStyles = themed((colors) => ({
  camera: {
    height: space(80),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.group,
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  oval: {
    height: '80%',
    aspectRatio: 0.78,
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: colors.onCamera,
    boxShadow: `0 0 0 400px ${colors.scrim}`,
  },
  flip: {
    position: 'absolute',
    right: space(2),
    bottom: space(2),
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));

interface Props {
  hint: Label;
  action: Label;
  /** For photographing someone else. */
  canFlip?: boolean;
  onPhoto: (photo: DeviceFile) => Promise<void> | void;
}

/** A live camera and its shutter. It offers no gallery. */
export function FaceCamera({ hint, action, canFlip, onPhoto }: Props) {
  const styles = useStyles();
  const { camera, SelfieView } = useDevice();
  const [facing, setFacing] = useState<SelfieViewProps['facing']>('front');
  const [shutter, setShutter] = useState<Shutter | 'opening' | 'unavailable'>('opening');
  const [isBusy, setBusy] = useState(false);

  async function shoot({ capture }: Shutter) {
    setBusy(true);
    await capture().then(onPhoto, () => setShutter('unavailable'));
    setBusy(false);
  }

  function flip() {
    setShutter('opening');
    setFacing(facing === 'front' ? 'back' : 'front');
  }

  return (
    <PermissionGate of={camera} icon={Camera} why={m.why} allow={m.allow}>
      {shutter === 'unavailable' ? (
        <Banner tone="warning" label={m.unavailable}>
          <Button kind="plain" label={words.retry} onPress={() => setShutter('opening')} />
        </Banner>
      ) : (
        <>
          <View style={styles.camera}>
            <SelfieView
              key={facing}
              facing={facing}
              onReady={setShutter}
              onUnavailable={() => setShutter('unavailable')}
            />
            <View style={styles.oval} />
            {canFlip && (
              <View style={styles.flip}>
                <IconButton label={m.flip} icon={SwitchCamera} onPress={flip} />
              </View>
            )}
          </View>
          <Txt color="quiet" align="center">
            {hint}
          </Txt>
          <Button
            kind="main"
            icon={Camera}
            label={action}
            isBusy={isBusy}
            isDisabled={shutter === 'opening'}
            onPress={() => shutter !== 'opening' && void shoot(shutter)}
          />
        </>
      )}
    </PermissionGate>
  );
}
