import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { notAPhoto } from '@erp/domain/files/entities';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useClient } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { useDevice, type DeviceFile } from '../../device';
import { TickField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Photo, photoLabel, THUMBNAIL } from '../../kit/photo';
import { Screen } from '../../kit/screen';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { uriOf } from '../../kit/use-photo';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Inline, Stack } from '../../ui/layout';
import { usePrompts } from '../../ui/prompts';
import { Txt } from '../../ui/txt';
import { FaceCamera } from './face-camera';
import { uploadFace } from './upload-face';

const poses = [
  msg('Nhìn thẳng vào máy ảnh, ở nơi đủ sáng.', 'Look straight at the camera, in good light.'),
  msg('Hơi quay mặt sang trái.', 'Turn a little to the left.'),
  msg('Hơi quay mặt sang phải.', 'Turn a little to the right.'),
];

const m = {
  title: msg('Đăng ký khuôn mặt', 'Enrol face'),
  take: msg('Chụp ảnh {number}/{count}', 'Take photo {number} of {count}'),
  choose: msg('Dùng ảnh có sẵn', 'Use an existing photo'),
  retake: msg('Chụp lại', 'Retake'),
  terms: msg(
    'Khuôn mặt là dữ liệu cá nhân nhạy cảm. Ảnh và mẫu khuôn mặt được mã hóa trên máy chủ của công ty và chỉ dùng để chấm công. Ảnh chấm công bị xóa sau 90 ngày. Người này có thể rút lại đồng ý bất cứ lúc nào trong mục Hồ sơ; khi đó, hoặc khi nghỉ việc, dữ liệu bị xóa.',
    'A face is sensitive personal data. The photos and their templates are encrypted on the company’s server, and used only for attendance. Punch photos are erased after 90 days. The person can withdraw consent at any time in Profile. That, or leaving the company, erases the data.',
  ),
  consent: msg('Người này đã đọc và đồng ý', 'The person has read this and agrees'),
  save: msg('Lưu khuôn mặt', 'Save face'),
};

const schema = contract['users/enrollFace'].input.omit({ photoIds: true });

/** The photos stay on the device until consent is given. */
export default function EnrolScreen({ userId }: { userId: string }) {
  const client = useClient();
  const { pickPhoto } = useDevice();
  const { toast } = usePrompts();
  const [photos, setPhotos] = useState<(DeviceFile & { uri: string })[]>([]);
  const form = useCommandForm('users/enrollFace', {
    schema,
    initial: { userId, consent: false },
    prepare: async (input) => ({
      ...input,
      photoIds: await Promise.all(photos.map((photo) => uploadFace(client, photo))),
    }),
    onDone: useGo().back,
  });
  const screen = { title: m.title, subtitle: useRead('users/get', { id: userId }).data?.fullName };
  const add = (photo?: DeviceFile) => photo && setPhotos((before) => [...before, { ...photo, uri: uriOf(photo) }]);
  const pose = poses[photos.length];

  const taken = (
    <Inline wrap style={{ justifyContent: 'center' }}>
      {photos.map((photo, index) => (
        <Stack key={index} style={{ alignItems: 'center' }}>
          <Photo uri={photo.uri} label={photoLabel({ number: index + 1 })} size={THUMBNAIL} />
          <Button kind="plain" label={m.retake} onPress={() => setPhotos(photos.filter((each) => each !== photo))} />
        </Stack>
      ))}
    </Inline>
  );

  if (pose) {
    return (
      <Screen {...screen} width="form">
        <FaceCamera
          canFlip
          hint={pose}
          action={m.take({ number: photos.length + 1, count: poses.length })}
          onPhoto={add}
        />
        <Button
          kind="plain"
          icon={Images}
          label={m.choose}
          onPress={() => void pickPhoto('library').then(add, () => toast(notAPhoto, 'bad'))}
        />
        {taken}
      </Screen>
    );
  }
  return (
    <FormScreen {...screen} form={form} action={m.save}>
      {taken}
      <Group padded>
        <Txt>{m.terms}</Txt>
        <TickField form={form} name="consent" label={m.consent} />
      </Group>
    </FormScreen>
  );
}
