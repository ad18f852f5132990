import { msg } from '@erp/domain/core/text';
import { steadyReader } from '@erp/domain/inventory/steady-reader';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Search from 'lucide-react-native/icons/search';
import { Suspense, use, useState } from 'react';
import { View } from 'react-native';
import { InViewContext } from '../../data/use-read';
import { useDevice } from '../../device';
import { PermissionGate } from '../../kit/permission-gate';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/inputs/field';
import { Stack } from '../../ui/layout';
import { radius, space, themed, useLayout } from '../../ui/theme';

const m = {
  why: msg(
    'Máy ảnh chỉ dùng để đọc mã vạch. Không ảnh nào được lưu.',
    'The camera is used only to read barcodes. No picture is kept.',
  ),
  allow: msg('Bật máy ảnh', 'Turn on the camera'),
  unavailable: msg('Không dùng được máy ảnh. Hãy gõ mã ở bên dưới.', 'The camera cannot be used. Type the code below.'),
  torch: msg('Đèn pin', 'Torch'),
  typed: msg('Hoặc gõ mã', 'Or type the code'),
  find: msg('Tìm mã', 'Find code'),
};

const useStyles = themed((colors) => ({
  camera: { height: space(56), borderRadius: radius.group, overflow: 'hidden', backgroundColor: colors.camera },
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

/** The camera, with typing as the way out. `onScan` answers whether the code was of use, which the device signals. */
export function Scanner({ onScan }: { onScan: (code: string) => Promise<boolean> }) {
  const styles = useStyles();
  const { camera, ScannerView, signal } = useDevice();
  const isInView = use(InViewContext);
  const [isNewScan] = useState(steadyReader);
  const [torch, setTorch] = useState(false);
  const [hasCamera, setHasCamera] = useState(true);
  const [typed, setTyped] = useState<string | null>(null);

  const scan = (code: string) => void onScan(code).then((isGood) => signal(isGood ? 'good' : 'bad'));

  function submit() {
    if (typed?.trim()) scan(typed.trim());
    setTyped(null);
  }

  return (
    <Stack gap={3}>
      <PermissionGate of={camera} icon={Camera} why={m.why} allow={m.allow}>
        {hasCamera ? (
          <View style={styles.camera}>
            <Suspense>
              {isInView && (
                <ScannerView
                  torch={torch}
                  onRead={(code) => isNewScan(code, Date.now()) && scan(code)}
                  onUnavailable={() => setHasCamera(false)}
                />
              )}
            </Suspense>
            <View style={styles.aim} />
            <View style={styles.torch}>
              <IconButton label={m.torch} icon={torch ? FlashlightOff : Flashlight} onPress={() => setTorch(!torch)} />
            </View>
          </View>
        ) : (
          <Banner tone="warning" label={m.unavailable} />
        )}
      </PermissionGate>
      <TextBox
        label={m.typed}
        value={typed}
        onChange={setTyped}
        onSubmit={submit}
        autoCapitalize="none"
        autoFocus={useLayout().hasTables}
        end={<IconButton label={m.find} icon={Search} onPress={submit} />}
      />
    </Stack>
  );
}
