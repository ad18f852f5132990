import { msg } from '@erp/domain/core/text';
import type { StoredFile } from '@erp/domain/files/entities';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { Group } from '../ui/group';
import { Icon } from '../ui/icon';
import { Inline } from '../ui/layout';
import { Row } from '../ui/row';
import { space } from '../ui/theme';
import { Photo, photoLabel, THUMBNAIL } from './photo';
import { useDownload } from './use-command';

const title = msg('Tệp đính kèm', 'Attachments');

/** A record's files. Photos open in place, and documents go to the share sheet or the browser's downloads. */
export function Attachments({ files = [] }: { files?: readonly StoredFile[] }) {
  const download = useDownload('files/download');
  const photos = files.filter((file) => file.isPhoto);
  if (!files.length) return null;
  return (
    <Group title={title}>
      {photos.length > 0 && (
        <Inline wrap style={{ padding: space(4) }}>
          {photos.map(({ id }, index) => (
            <Photo key={id} id={id} label={photoLabel({ number: index + 1 })} size={THUMBNAIL} />
          ))}
        </Inline>
      )}
      {files
        .filter((file) => !file.isPhoto)
        .map(({ id, name }) => (
          <Row
            key={id}
            icon={FileText}
            title={name}
            end={<Icon glyph={Download} color="accent" />}
            onPress={() => download.run({ id })}
          />
        ))}
    </Group>
  );
}
