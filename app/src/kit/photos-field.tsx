import { msg } from '@erp/domain/core/text';
import { MAX_DOCUMENT_MEGABYTES, MAX_FILES, MEGABYTE, notAPhoto } from '@erp/domain/files/entities';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useClient } from '../data/use-client';
import { useRead } from '../data/use-read';
import { useDevice, type DeviceFile } from '../device';
import { Button, IconButton } from '../ui/button';
import { IconTile } from '../ui/icon';
import { Field } from '../ui/inputs/field';
import { joined, words, type Label } from '../ui/language';
import { Columns, Inline, Stack } from '../ui/layout';
import { size } from '../ui/theme';
import { Txt } from '../ui/txt';
import { useField, type Binding } from './fields';
import { PermissionGate } from './permission-gate';
import { Photo, photoLabel } from './photo';
import { problemOf } from './use-command';
import { uriOf } from './use-photo';

const m = {
  take: msg('Chụp ảnh', 'Take photo'),
  choose: msg('Chọn ảnh', 'Choose photo'),
  add: msg('Thêm ảnh', 'Add photo'),
  document: msg('Tệp PDF, XML', 'PDF or XML'),
  tooLarge: msg('Tệp quá lớn. Tối đa {limit} MB.', 'This file is too large. The limit is {limit} MB.'),
  unreadable: msg('Không đọc được tệp này. Hãy chọn tệp khác.', 'This file cannot be read. Choose another.'),
  why: msg('Cần máy ảnh để chụp chứng từ đính kèm.', 'The camera is needed to photograph what you attach.'),
  allow: msg('Bật máy ảnh', 'Turn on the camera'),
};

type Picked = { name: string; isPhoto: boolean; uri?: string };

function Attached({
  id,
  number,
  picked,
  onRemove,
}: {
  id: string;
  number: number;
  picked?: Picked;
  onRemove?(): void;
}) {
  const file = useRead('files/get', picked ? undefined : { id }).data ?? picked;
  const label = file?.isPhoto === false ? file.name : photoLabel({ number });
  return (
    <Inline gap={3}>
      {file?.isPhoto ? (
        <Photo id={id} uri={picked?.uri} label={label} size={size.mainAction} />
      ) : (
        <IconTile glyph={FileText} size={size.target} />
      )}
      <Stack grow>
        <Txt lines={2}>{label}</Txt>
      </Stack>
      {onRemove && <IconButton label={joined(words.remove, label)} icon={X} kind="danger" onPress={onRemove} />}
    </Inline>
  );
}

/** A field whose value is file ids. Each file is queued as it is picked, and so is sent ahead of the form's record. */
export function PhotosField<Values extends FieldValues>({
  takesDocuments,
  ...binding
}: Binding<Values> & { takesDocuments?: boolean }) {
  const client = useClient();
  const device = useDevice();
  const field = useField(binding);
  const [picked, setPicked] = useState<Record<string, Picked>>({});
  const [problem, setProblem] = useState<Label>();
  const [asksForCamera, setAsksForCamera] = useState(false);
  if (!field) return null;

  const ids = () => (binding.form.getValues(binding.name) as string[] | undefined) ?? [];
  const remove = (id: string) => field.onChange(ids().filter((each) => each !== id));

  const add = async (picking: Promise<DeviceFile | undefined>, isPhoto: boolean) => {
    setProblem(undefined);
    const file = await picking.catch(() => setProblem(isPhoto ? notAPhoto : m.unreadable));
    if (!file) return;
    if (file.bytes.length > MAX_DOCUMENT_MEGABYTES * MEGABYTE)
      return setProblem(m.tooLarge({ limit: MAX_DOCUMENT_MEGABYTES }));
    const id = device.newId();
    setPicked((before) => ({ ...before, [id]: { name: file.name, isPhoto, uri: isPhoto ? uriOf(file) : undefined } }));
    field.onChange([...ids(), id]);
    try {
      await client.write('files/upload', { id, name: file.name }, { upload: file, isFormOpen: () => true });
    } catch (error) {
      remove(id);
      setProblem(problemOf(error));
    }
  };

  async function take() {
    const isAllowed = (await device.camera.permission()) === 'granted';
    setAsksForCamera(!isAllowed);
    if (isAllowed) await add(device.pickPhoto('camera'), true);
  }

  return (
    <Field label={field.label} error={problem ?? field.error}>
      <Stack gap={2}>
        {ids().map((id, index) => (
          <Attached
            key={id}
            id={id}
            number={index + 1}
            picked={picked[id]}
            onRemove={field.isDisabled ? undefined : () => remove(id)}
          />
        ))}
        {asksForCamera && <PermissionGate of={device.camera} icon={Camera} why={m.why} allow={m.allow} />}
        {!field.isDisabled && ids().length < MAX_FILES && (
          <Columns gap={2}>
            {device.hasCameraApp && <Button icon={Camera} label={m.take} onPress={() => void take()} />}
            <Button
              icon={Images}
              label={device.hasCameraApp ? m.choose : m.add}
              onPress={() => void add(device.pickPhoto('library'), true)}
            />
            {takesDocuments && (
              <Button
                icon={Paperclip}
                label={m.document}
                onPress={() => void add(device.pickDocument(['pdf', 'xml']), false)}
              />
            )}
          </Columns>
        )}
      </Stack>
    </Field>
  );
}
