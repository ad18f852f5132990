import { msg } from '@erp/domain/core/text';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Image, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useT, words, type Label } from './language';
import { radius, space, themed } from './theme';

const ZOOM = 2.5;

const m = { zoomIn: msg('Phóng to', 'Zoom in'), zoomOut: msg('Thu nhỏ', 'Zoom out') };

const useStyles = themed((colors) => ({
  stage: { flex: 1, backgroundColor: colors.camera },
  tools: {
    position: 'absolute',
    right: space(4),
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));

/** One photo over the whole screen. It is open while it is mounted. */
export function PhotoViewer({ uri, label, onClose }: { uri: string; label: Label; onClose: () => void }) {
  const name = useT()(label);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isZoomed, setZoomed] = useState(false);
  const zoomedSide = Math.min(width, height) * ZOOM;
  const size = isZoomed
    ? { width: Math.max(width, zoomedSide), height: Math.max(height, zoomedSide) }
    : { width, height };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={name}
    >
      <ScrollView style={styles.stage} tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <Image accessibilityLabel={name} source={{ uri }} resizeMode="contain" style={size} />
        </ScrollView>
      </ScrollView>
      <View style={[styles.tools, { top: top + space(4) }]}>
        <IconButton
          label={isZoomed ? m.zoomOut : m.zoomIn}
          icon={isZoomed ? ZoomOut : ZoomIn}
          onPress={() => setZoomed(!isZoomed)}
        />
        <IconButton label={words.close} icon={X} onPress={onClose} />
      </View>
    </Modal>
  );
}
