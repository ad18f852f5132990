import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useT, words, type Label } from './language';
import { radius, space, themed, useLayout } from './theme';
import { Toast, ToastContext } from './toast';
import { Txt } from './txt';

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  dialog: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space(2),
    paddingLeft: space(4),
  },
  content: { padding: space(4), paddingTop: space(1), gap: space(4) },
}));

interface Props {
  title: Label;
  onClose(): void;
  /** For content that scrolls by itself, such as a list. The sheet is then as tall as it can be. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and is a dialog on wide screens. It is open while it is mounted. */
export function Sheet({ title, onClose, holdsList, children }: Props) {
  const styles = useStyles();
  const toast = use(ToastContext);
  const [earlierToast] = useState(toast);
  const { hasSidebar } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={useT()(title)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { justifyContent: hasSidebar ? 'center' : 'flex-end' }]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          style={[styles.sheet, hasSidebar ? styles.dialog : { paddingBottom: bottom }, holdsList && { height: '86%' }]}
        >
          <View style={styles.header}>
            <Txt kind="title" isHeading>
              {title}
            </Txt>
            <IconButton label={words.close} icon={X} onPress={onClose} />
          </View>
          {holdsList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
        {toast !== earlierToast && <Toast />}
      </KeyboardAvoidingView>
    </Modal>
  );
}
