import { faceNotEnrolled } from '@erp/domain/attendance/punches';
import { msg } from '@erp/domain/core/text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Photo, photoLabel, THUMBNAIL } from '../../kit/photo';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Columns, Inline } from '../../ui/layout';
import { usePrompts } from '../../ui/prompts';
import { Txt } from '../../ui/txt';
import { FaceTrial } from './face-trial';
import { attendanceRoutes } from './routes';

const m = {
  title: msg('Khuôn mặt chấm công', 'Face for clocking in'),
  consent: msg('Đã đồng ý lúc {time}, do {name} ghi nhận.', 'Consent was recorded by {name} on {time}.'),
  enrol: msg('Đăng ký khuôn mặt', 'Enrol face'),
  again: msg('Đăng ký lại', 'Enrol again'),
  withdraw: msg('Rút lại đồng ý', 'Withdraw consent'),
  question: {
    title: msg('Xóa dữ liệu khuôn mặt?', 'Erase the face data?'),
    detail: msg(
      'Ảnh đăng ký và mọi ảnh chấm công sẽ bị xóa hẳn. Sau đó không chấm công bằng khuôn mặt được cho tới khi đăng ký lại.',
      'The enrolled photos and all punch photos are erased for good. Clocking in by face stops until a new enrolment.',
    ),
    yes: msg('Xóa dữ liệu khuôn mặt', 'Erase face data'),
    isDangerous: true,
  },
};

/** On a user's page or, without an `id`, on one's own profile. */
export default function FaceSection({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { user } = useMember();
  const { confirm } = usePrompts();
  const erase = useCommand('users/eraseFace');
  const userId = id || user.id;
  const enrolment = useRead('face/get', { id: userId }).data?.enrolment;
  if (enrolment === undefined || (!enrolment && !id)) return null;

  const withdraw = () => void confirm(m.question).then((yes) => (yes ? erase.run({ userId }) : undefined));
  const consent = enrolment && m.consent({ name: enrolment.recordedByName, time: format.instant(enrolment.consentAt) });
  return (
    <Group padded title={m.title} footnote={consent ?? undefined}>
      <Inline wrap>
        {enrolment?.photoIds.map((photoId, index) => (
          <Photo key={photoId} id={photoId} label={photoLabel({ number: index + 1 })} size={THUMBNAIL} />
        )) ?? <Txt color="quiet">{faceNotEnrolled}</Txt>}
      </Inline>
      <Columns least={180}>
        {enrolment && <FaceTrial userId={userId} />}
        {!!id && (
          <Button
            icon={ScanFace}
            label={enrolment ? m.again : m.enrol}
            {...go.to(attendanceRoutes.enrol({ userId }))}
          />
        )}
        {enrolment && <Button kind="danger" label={m.withdraw} isBusy={erase.isBusy} onPress={withdraw} />}
      </Columns>
    </Group>
  );
}
