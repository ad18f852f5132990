import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { isPassing } from '../data/transport';
import { useFreshness, type Asked, type Read } from '../data/use-read';
import { words, type Label } from '../ui/language';
import { Empty, Skeleton } from '../ui/states';
import { ReadContext, Screen, type ScreenProps } from './screen';
import { useExportTool } from './sheet-tools';

function Failed({ read, error }: { read: Read<unknown>; error: Error }) {
  const { isFetching } = useFreshness(read);
  return (
    <Empty
      icon={isPassing(error) ? CloudOff : CircleAlert}
      tone="warning"
      title={error.message}
      action={{ label: words.retry, kind: 'soft', isBusy: isFetching, onPress: read.retry }}
    />
  );
}

/** What stands in for data that has not come: a skeleton, or the error with a way to retry. */
export const NotLoaded = ({ read }: { read: Read<unknown> }) =>
  read.error ? <Failed read={read} error={read.error} /> : <Skeleton />;

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws its child, a whole `Screen`, once the data is there. Until then it is a screen with this title. */
export function Loaded<Data>({
  read,
  title,
  width,
  children,
}: Props<Data> & { title: Label; width?: ScreenProps['width'] }) {
  return (
    <ReadContext value={read}>
      {read.data === undefined ? (
        <Screen title={title} width={width}>
          <NotLoaded read={read} />
        </Screen>
      ) : (
        children(read.data)
      )}
    </ReadContext>
  );
}

/** A screen whose `controls`, such as a period, stay in place while what they choose loads beneath them. */
export function ReportScreen<Data>({
  read,
  controls,
  exported = read.asked,
  tools = [],
  children,
  ...screen
}: Props<Data> & Omit<ScreenProps, 'children'> & { controls?: ReactNode; exported?: Asked }) {
  const exportTool = useExportTool(exported, screen.title);
  return (
    <ReadContext value={read}>
      <Screen {...screen} tools={[...tools, exportTool]}>
        {controls}
        {read.data === undefined ? <NotLoaded read={read} /> : children(read.data)}
      </Screen>
    </ReadContext>
  );
}
