import { msg } from '@erp/domain/core/text';
import FileText from 'lucide-react-native/icons/file-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import type { Label } from '../../ui/language';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/states';

const m = { change: msg('Đổi tệp', 'Change'), reading: msg('Đang đọc tệp…', 'Reading the file…') };

interface Props {
  reading: { fileName?: string; read?: object; problem?: Label; isBusy?: boolean };
  detail?: Label;
  onChange(): void;
}

export function ChosenFile({ reading: { fileName, read, problem, isBusy }, detail, onChange }: Props) {
  return (
    <>
      {fileName !== undefined && (
        <Group>
          <Row
            icon={FileText}
            title={fileName}
            detail={isBusy ? m.reading : detail}
            end={<Button kind="plain" label={m.change} onPress={onChange} />}
          />
        </Group>
      )}
      {problem !== undefined && <Banner tone="bad" label={problem} />}
      {isBusy && !read && <Skeleton />}
    </>
  );
}
