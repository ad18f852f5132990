import { msg } from '@erp/domain/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWhileInView } from '../data/in-view';
import type { Read } from '../data/use-read';
import { useDevice } from '../device';
import { Button, IconButton, type Action } from '../ui/button';
import type { Glyph } from '../ui/icon';
import { useT, words, type Label } from '../ui/language';
import { Stack } from '../ui/layout';
import { size, space, themed, useLayout } from '../ui/theme';
import { Txt } from '../ui/txt';
import { useFeatures } from './routes';
import { SyncStatus } from './sync-status';
import { HereContext, useGo } from './use-go';

/** The read whose freshness the screen reports. `Loaded` sets it. */
export const ReadContext = createContext<Read<unknown> | undefined>(undefined);

const openFull = msg('Mở toàn trang', 'Open as a page');

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    minHeight: space(16),
    paddingHorizontal: space(4),
    paddingVertical: space(2),
  },
  back: { marginLeft: -space(3) },
  tools: { flexDirection: 'row', alignItems: 'center' },
  content: { padding: space(4), paddingTop: space(1), paddingBottom: space(8), gap: space(5) },
  footer: { paddingHorizontal: space(4), paddingVertical: space(3), gap: space(2) },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
}));

export interface ScreenProps {
  title: Label;
  subtitle?: Label;
  /** Icons at the top, with their labels too where there is room. */
  tools?: readonly ((Action & { icon: Glyph; count?: number }) | false | undefined)[];
  /** The one main action. It is pinned above the keyboard, or heads a wide dashboard or list. */
  action?: Action | false;
  /** Pinned with the action: a total, an error, a second button. */
  footer?: ReactNode;
  width?: 'form' | 'record' | 'dashboard' | 'full';
  /** For content that scrolls by itself. */
  holdsList?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tools = [],
  action,
  footer,
  width = 'record',
  holdsList,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const go = useGo();
  const { showTitle } = useDevice();
  const insets = useSafeAreaInsets();
  const here = use(HereContext);
  const { hasSidebar, hasTables } = useLayout();
  const isInMenu = useFeatures().menu.some((entry) => entry.to.name === here?.link.name);

  const isPane = here?.closePane !== undefined;
  const isTab = here !== undefined && go.isTab(here.link);
  const isWide = hasSidebar && !isPane;
  const isActionOnTop = isWide && (width === 'dashboard' || width === 'full');
  const column = { width: '100%', alignSelf: 'center', maxWidth: width === 'full' ? undefined : size[width] } as const;

  const pageTitle = useT()(title);
  useWhileInView(useCallback(() => void (isPane || showTitle?.(pageTitle)), [showTitle, isPane, pageTitle]));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: insets.top + (hasSidebar ? space(3) : 0),
          paddingHorizontal: isWide ? space(2) : Math.max(insets.left, insets.right),
        },
      ]}
    >
      <View style={column}>
        <View style={styles.header}>
          {!isTab && !isPane && !(hasSidebar && isInMenu) && (
            <View style={styles.back}>
              <IconButton label={words.back} icon={ChevronLeft} leads onPress={go.back} />
            </View>
          )}
          <Stack grow>
            <Txt kind={isTab ? 'lead' : 'title'} lines={2} isHeading={pageTitle !== ''}>
              {title}
            </Txt>
            {subtitle !== undefined && (
              <Txt kind="detail" color="quiet" lines={2}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          <View style={[styles.tools, isWide ? { gap: space(2) } : { marginRight: -space(2) }]}>
            {tools.map(
              (tool, index) =>
                tool &&
                (hasTables && !isPane && !here?.link.params?.open ? (
                  <Button key={index} kind="plain" {...tool} />
                ) : (
                  <IconButton key={index} {...tool} />
                )),
            )}
            {isPane && <IconButton label={openFull} icon={Maximize2} {...go.to(here.link)} />}
            {isPane && <IconButton label={words.close} icon={X} leads onPress={here.closePane} />}
            {isActionOnTop && action && <Button kind="main" isTall={false} {...action} />}
          </View>
        </View>
        <SyncStatus read={use(ReadContext)} showsOutbox={!isPane && here?.link.name !== 'Outbox'} />
      </View>

      {holdsList ? (
        <View style={[column, { flex: 1 }]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={isWide && width === 'form' && { flexGrow: 0 }}
          contentContainerStyle={[styles.content, column, isWide && width === 'form' && { paddingBottom: space(2) }]}
        >
          {children}
        </ScrollView>
      )}

      {(action && !isActionOnTop) || footer ? (
        <View style={[!isWide && styles.bar, !isTab && { paddingBottom: insets.bottom }]}>
          <View style={[styles.footer, column]}>
            {footer}
            {action && !isActionOnTop && <Button kind="main" isTall {...action} />}
          </View>
        </View>
      ) : (
        !isTab && <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}
