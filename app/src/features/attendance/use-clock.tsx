import { resultLabels, faceNotEnrolled, type Punch } from '@erp/domain/attendance/punches';
import { methodLabels, siteFields, type Method } from '@erp/domain/attendance/sites';
import type { Input, Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { match } from 'ts-pattern';
import { useClient, useIsOnline } from '../../data/use-client';
import { useDevice, type DeviceFile } from '../../device';
import { needsConnection, problemOf, useSend } from '../../kit/use-command';
import type { Status } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import { Chips } from '../../ui/inputs/choices';
import type { Label } from '../../ui/language';
import { Sheet } from '../../ui/sheet';
import { Txt } from '../../ui/txt';
import { FaceCamera } from './face-camera';
import { uploadFace } from './upload-face';
import { usePosition } from './use-position';

/** The tab stays mounted for days, and this morning's "Clocked in" must not greet the evening. */
const OUTCOME_SHOWN_MS = 120_000;

const m = {
  in: msg('Chấm vào', 'Clock In'),
  out: msg('Chấm ra', 'Clock Out'),
  take: msg('Chụp ảnh', 'Take photo'),
  look: msg('Bỏ khẩu trang và nhìn thẳng vào máy ảnh.', 'Take off any mask and look straight at the camera.'),
  why: msg(
    'Cần vị trí để biết bạn đang ở nơi làm việc. Vị trí chỉ được lấy lúc bạn chấm công.',
    'Your position shows that you are at your work site. It is taken only when you clock in or out.',
  ),
  askToEnrol: msg('Hãy đề nghị quản trị viên đăng ký khuôn mặt cho bạn.', 'Ask your administrator to enrol your face.'),
  inReview: msg('Đã ghi nhận, chờ quản lý xem xét', 'Recorded, and sent to a manager for review'),
  rejected: msg('Chưa chấm công được', 'Not accepted'),
};

type Outcome = Status & { detail?: Label };

const outcomeOf = ({ result, message }: Punch) =>
  match<Punch['result'], Outcome>(result)
    .with('accepted', () => ({ tone: 'good', label: message ?? resultLabels.accepted }))
    .with('review', () => ({ tone: 'warning', label: m.inReview, detail: message }))
    .with('rejected', () => ({ tone: 'bad', label: m.rejected, detail: message }))
    .exhaustive();

const Notice = ({ detail, ...status }: Outcome) => <Banner {...status}>{!!detail && <Txt>{detail}</Txt>}</Banner>;

/** The tab's one button, and all that stands with it: the choice of method, permissions, the camera and the outcome. */
export function useClock({ site, isEnrolled, nextKind }: Output<'attendance/today'>) {
  const client = useClient();
  const { signal } = useDevice();
  const isOnline = useIsOnline();
  const send = useSend('attendance/clock');
  const position = usePosition(m.why);
  const [chosen, setChosen] = useState<Method>('gps');
  const [posingFor, setPosingFor] = useState<Punch['kind']>();
  const [isSending, setSending] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const method = !site || site.method === 'either' ? chosen : site.method;
  const lacksFace = method === 'face' && !isEnrolled;

  useEffect(() => {
    const timer = setTimeout(() => setOutcome(undefined), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function punch(prepare: () => Promise<Input<'attendance/clock'> | undefined>) {
    setOutcome(undefined);
    setSending(true);
    try {
      const input = await prepare();
      const made = input && (await send(input)).result;
      setOutcome(made && outcomeOf(made));
      if (made) signal(made.result === 'rejected' ? 'bad' : 'good');
    } catch (error) {
      setOutcome({ tone: 'bad', label: problemOf(error) });
    }
    setSending(false);
    setPosingFor(undefined);
  }

  const byGps = () =>
    punch(() => position.locate().then((found) => found && { kind: nextKind, method: 'gps', ...found }));
  const byFace = (kind: Punch['kind'], photo: DeviceFile) =>
    punch(async () => ({ kind, method: 'face', photoId: await uploadFace(client, photo) }));

  const action: Action = {
    label: m[nextKind],
    icon: method === 'gps' ? MapPin : ScanFace,
    isBusy: isSending,
    isDisabled: !isOnline || lacksFace,
    onPress: () => (method === 'gps' ? void byGps() : setPosingFor(nextKind)),
  };

  const controls = (
    <>
      {!isOnline && <Notice tone="warning" label={needsConnection} />}
      {site?.method === 'either' && (
        <Chips label={siteFields.method.label} options={methodLabels} value={method} onChange={setChosen} />
      )}
      {method === 'gps' && position.advice}
      {lacksFace && <Notice tone="warning" label={faceNotEnrolled} detail={m.askToEnrol} />}
      {posingFor && (
        <Sheet title={m[posingFor]} onClose={() => setPosingFor(undefined)}>
          <FaceCamera hint={m.look} action={m.take} onPhoto={(photo) => byFace(posingFor, photo)} />
        </Sheet>
      )}
    </>
  );
  return { action, controls, outcome: outcome && <Notice {...outcome} /> };
}
