import { msg } from '@erp/domain/core/text';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, Suspense, useMemo, type ReactNode } from 'react';
import type { Client } from '../data/client';
import { ClientContext, useMember } from '../data/use-client';
import { words } from '../ui/language';
import { Empty, Skeleton } from '../ui/states';
import { useCode, type Code } from './code';
import { useFeatures, type Link, type SlotName } from './routes';
import { Screen } from './screen';
import { HereContext, useGo } from './use-go';

const m = {
  notOpened: msg('Không mở được', 'Not available'),
  crashed: msg('Màn hình này gặp lỗi', 'This screen ran into a problem'),
  safe: msg(
    'Những gì đã lưu vẫn còn nguyên. Hãy thử lại hoặc quay lại.',
    'What you saved is safe. Try again, or go back.',
  ),
  closed: msg('Vai trò của bạn không mở được mục này', 'Your role cannot open this'),
  ask: msg('Nếu bạn cần dùng, hãy hỏi quản trị viên.', 'If you need it, ask your administrator.'),
};

class CrashGuard extends Component<{ fallback(retry: () => void): ReactNode; children: ReactNode }> {
  static override contextType = ClientContext;
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: unknown) {
    (this.context as Client).monitor?.report(error);
  }

  override render() {
    return this.state.hasCrashed
      ? this.props.fallback(() => this.setState({ hasCrashed: false }))
      : this.props.children;
  }
}

function WhenLoaded<Props extends object>(shown: { code: Code<Props>; props: Props; fallback?: ReactNode }) {
  const Loaded = useCode(shown.code);
  return <Suspense fallback={shown.fallback}>{Loaded ? <Loaded {...shown.props} /> : shown.fallback}</Suspense>;
}

const loading = (
  <Screen title="">
    <Skeleton />
  </Screen>
);

const notOpened = (content: ReactNode) => <Screen title={m.notOpened}>{content}</Screen>;

/** The screen that a link names, whether it fills the window or a pane. */
export function ScreenAt({ link, closePane }: { link: Link; closePane?: () => void }) {
  const { mayOpen } = useGo();
  const entry = useFeatures().screens.find((each) => each.name === link.name);
  const here = useMemo(() => ({ link, closePane }), [link, closePane]);
  return (
    <HereContext value={here}>
      <CrashGuard
        fallback={(retry) =>
          notOpened(
            <Empty
              icon={TriangleAlert}
              tone="bad"
              title={m.crashed}
              detail={m.safe}
              action={{ label: words.retry, onPress: retry }}
            />,
          )
        }
      >
        {entry && mayOpen(link) ? (
          <WhenLoaded code={entry.code} props={link.params ?? {}} fallback={loading} />
        ) : (
          notOpened(<Empty icon={Lock} tone="quiet" title={m.closed} detail={m.ask} />)
        )}
      </CrashGuard>
    </HereContext>
  );
}

/** What features have put in a slot for this role. One that fails leaves the rest standing. */
export function Slot({ name, id = '' }: { name: SlotName; id?: string }) {
  const { may } = useMember();
  const entries = useFeatures().slots.filter((entry) => entry.slot === name);
  return entries
    .sort((a, b) => a.order - b.order)
    .map(
      (entry, index) =>
        may(entry.access) && (
          <CrashGuard key={index} fallback={() => null}>
            <WhenLoaded code={entry.code} props={{ id }} />
          </CrashGuard>
        ),
    );
}
