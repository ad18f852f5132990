import { msg } from '@erp/domain/core/text';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { useIsInView } from '../../data/in-view';
import { useDevice } from '../../device';
import { PermissionGate } from '../../kit/permission-gate';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { radius, space, themed } from '../../ui/theme';
import { CodeBox } from './code-box';
import { useSteadyReader } from './use-steady-reader';

const m = {
  why: msg(
    'Máy ảnh chỉ dùng để đọc mã vạch. Không ảnh nào được lưu.',
    'The camera is used only to read barcodes. No picture is kept.',
  ),
  allow: msg('Bật máy ảnh', 'Turn on the camera'),
  unavailable: msg('Không dùng được máy ảnh. Hãy gõ mã ở bên dưới.', 'The camera cannot be used. Type the code below.'),
  torch: msg('Đèn pin', 'Torch'),
};

const useStyles = themed((colors) => ({
  scanner: { gap: space(3) },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  gate: { maxWidth: '100%' },
  besideCamera: { flexGrow: 1, flexBasis: space(30), minWidth: 0 },
  camera: { height: space(56), borderRadius: radius.group, overflow: 'hidden', backgroundColor: colors.camera },
  smallCamera: { height: space(24), width: space(40) },
  aim: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: '18%',
    right: '18%',
    borderWidth: 2,
    borderColor: colors.onCamera,
    borderRadius: radius.group,
    boxShadow: `0 0 0 400px ${colors.scrim}`,
  },
  torch: {
    position: 'absolute',
    right: space(2),
    bottom: space(2),
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));

interface Props {
  /** Answers whether the code was of use, which the device signals. */
  onScan: (code: string) => Promise<boolean>;
  /** Leaves room for a form or a list beneath it. */
  isCompact?: boolean;
  /** False while another input should have the keyboard. */
  takesKeys?: boolean;
}

/** The camera, and a box for typing a code, which is also where USB and Bluetooth scanners type theirs. */
export function Scanner({ onScan, isCompact = false, takesKeys = !isCompact }: Props) {
  const styles = useStyles();
  const { camera, ScannerView, signal } = useDevice();
  const isInView = useIsInView();
  const isNewScan = useSteadyReader();
  const [torch, setTorch] = useState(false);
  const [hasCamera, setHasCamera] = useState(true);

  const scan = (code: string) => void onScan(code).then((isGood) => signal(isGood ? 'good' : 'bad'));

  return (
    <View style={[styles.scanner, isCompact && styles.sideBySide]}>
      <View style={styles.gate}>
        <PermissionGate of={camera} icon={Camera} why={m.why} allow={m.allow}>
          {hasCamera ? (
            <View style={[styles.camera, isCompact && styles.smallCamera]}>
              <Suspense>
                {isInView && (
                  <ScannerView
                    torch={torch}
                    onRead={(code) => isNewScan(code) && scan(code)}
                    onUnavailable={() => setHasCamera(false)}
                  />
                )}
              </Suspense>
              {!isCompact && <View style={styles.aim} />}
              <View style={styles.torch}>
                <IconButton
                  label={m.torch}
                  icon={torch ? FlashlightOff : Flashlight}
                  onPress={() => setTorch(!torch)}
                />
              </View>
            </View>
          ) : (
            !isCompact && <Banner tone="warning" label={m.unavailable} />
          )}
        </PermissionGate>
      </View>
      <View style={isCompact && styles.besideCamera}>
        <CodeBox onCode={scan} takesKeys={takesKeys && isInView} />
      </View>
    </View>
  );
}
