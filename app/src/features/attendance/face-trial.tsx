import { judgeScore, resultOf } from '@erp/domain/attendance/punches';
import { msg } from '@erp/domain/core/text';
import { useState } from 'react';
import { useClient } from '../../data/use-client';
import type { DeviceFile } from '../../device';
import { problemOf } from '../../kit/use-command';
import type { Status } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { joined } from '../../ui/language';
import { Sheet } from '../../ui/sheet';
import { FaceCamera } from './face-camera';
import { resultStatus, scoreText } from './labels';
import { uploadFace } from './upload-face';

const m = {
  title: msg('Thử nhận diện', 'Try a match'),
  hint: msg('Lần thử này không được tính là chấm công.', 'This does not count as a punch.'),
  take: msg('Chụp và so khớp', 'Take and compare'),
  score: msg('Điểm khớp {score}', 'Match score {score}'),
};

/** Shows what a punch would come to, so that a poor enrolment is found before the person is at the gate. */
export function FaceTrial({ userId }: { userId: string }) {
  const client = useClient();
  const [isOpen, setOpen] = useState(false);
  const [outcome, setOutcome] = useState<Status>();

  async function compare(photo: DeviceFile) {
    try {
      const { result } = await client.write('face/match', { userId, photoId: await uploadFace(client, photo) });
      if (!result) return;
      const { tone, label } = resultStatus(resultOf(judgeScore(result.score)));
      setOutcome({ tone, label: joined(m.score({ score: scoreText(result.score) }), label) });
    } catch (error) {
      setOutcome({ tone: 'bad', label: problemOf(error) });
    }
  }

  function close() {
    setOpen(false);
    setOutcome(undefined);
  }

  return (
    <>
      <Button label={m.title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={m.title} onClose={close}>
          {outcome && <Banner {...outcome} />}
          <FaceCamera canFlip hint={m.hint} action={m.take} onPhoto={compare} />
        </Sheet>
      )}
    </>
  );
}
