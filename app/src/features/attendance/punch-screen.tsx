import { punchFields, punchKindLabels, punchLabel, type Punch } from '@erp/domain/attendance/punches';
import { methodLabels, siteFields } from '@erp/domain/attendance/sites';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useRead } from '../../data/use-read';
import { TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { Photo } from '../../kit/photo';
import { Screen } from '../../kit/screen';
import { useCommand } from '../../kit/use-command';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined, words } from '../../ui/language';
import { Columns, Stack } from '../../ui/layout';
import { Fact, Row } from '../../ui/row';
import { Txt } from '../../ui/txt';
import { metres, resultStatus, scoreText } from './labels';
import { attendanceRoutes as routes } from './routes';

const m = {
  enrolled: msg('Ảnh đã đăng ký', 'Enrolled photo'),
  score: msg('Điểm khớp', 'Match score'),
  distance: msg('Cách nơi làm việc', 'Distance from site'),
  accuracy: msg('Sai số GPS', 'GPS accuracy'),
  position: msg('Tọa độ', 'Position'),
  reviewer: msg('Người xem xét', 'Reviewed by'),
  shift: msg('Xem cả ca', 'Open the shift'),
  accept: msg('Chấp nhận', 'Accept'),
  setTime: msg('Nhập giờ ra', 'Enter the clock-out time'),
  reject: msg('Từ chối', 'Reject'),
  rejectShift: msg('Từ chối và không tính ca', 'Reject and void the shift'),
  voids: msg('Cả ca này sẽ không được tính công.', 'The whole shift will count for no hours.'),
};

function Faces({ userId, photoId }: { userId: string; photoId: string }) {
  const enrolled = useRead('face/get', { id: userId }).data?.enrolment?.photoIds[0];
  const photos = [
    { id: photoId, label: punchFields.photoId.label },
    ...(enrolled ? [{ id: enrolled, label: m.enrolled }] : []),
  ];
  return (
    <Group padded>
      <Columns least={100}>
        {photos.map((photo) => (
          <Stack key={photo.id} gap={1}>
            <Photo {...photo} />
            <Txt kind="detail" color="quiet" align="center">
              {photo.label}
            </Txt>
          </Stack>
        ))}
      </Columns>
    </Group>
  );
}

function Evidence({ punch }: { punch: Punch }) {
  const go = useGo();
  const { lat, lng, score, shiftId, doubt } = punch;
  const inMetres = (length: number | null) => (length === null ? null : metres({ metres: numberText(length) }));
  return (
    <Group>
      <Row title={punch.message ?? punchKindLabels[punch.kind]} status={resultStatus(punch.result)} />
      <Fact label={siteFields.method.label} value={doubt === 'forgotten' ? null : methodLabels[punch.method]} />
      <Fact label={m.score} value={score === null ? null : scoreText(score)} />
      <Fact label={m.distance} value={inMetres(punch.distanceM ?? null)} />
      <Fact label={m.accuracy} value={inMetres(punch.accuracyM)} />
      <Fact label={m.position} value={[lat, lng].flatMap((degrees) => degrees?.toFixed(5) ?? []).join(', ')} />
      <Fact label={m.reviewer} value={punch.reviewerName} />
      <Fact label={words.note} value={punch.reviewNote} />
      {!!shiftId && <Row title={m.shift} {...go.to(routes.shift({ id: shiftId }))} />}
    </Group>
  );
}

function RejectSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const form = useCommandForm('attendance/review', { initial: { id, decision: 'rejected' }, onDone: onClose });
  return (
    <FormSheet form={form} title={m.reject} action={m.rejectShift} kind="danger" onClose={onClose}>
      <Txt>{m.voids}</Txt>
      <TextField form={form} name="note" label={words.note} multiline />
    </FormSheet>
  );
}

export default function PunchScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const review = useCommand('attendance/review');
  const [isRejecting, setRejecting] = useState(false);
  const accepting = ({ doubt, shiftId }: Punch) =>
    doubt === 'forgotten' && shiftId
      ? { label: m.setTime, ...go.to(routes.correctShift({ id: shiftId })) }
      : {
          label: m.accept,
          icon: Check,
          isBusy: review.isBusy,
          onPress: () => void review.run({ id, decision: 'accepted' }),
        };
  return (
    <Loaded read={useRead('attendance/get', { id })} title={punchLabel} width="form">
      {(punch) => (
        <Screen
          width="form"
          title={punch.userName}
          subtitle={joined(punchKindLabels[punch.kind], format.instant(punch.at))}
          action={punch.canReview && accepting(punch)}
          footer={punch.canReview && <Button kind="danger" label={m.reject} onPress={() => setRejecting(true)} />}
        >
          {!!punch.photoId && <Faces userId={punch.userId} photoId={punch.photoId} />}
          <Evidence punch={punch} />
          {isRejecting && <RejectSheet id={id} onClose={() => setRejecting(false)} />}
        </Screen>
      )}
    </Loaded>
  );
}
