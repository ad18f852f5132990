import { punchKindLabels } from '@erp/domain/attendance/punches';
import { durationText, shiftLabel, shiftStateLabels } from '@erp/domain/attendance/shifts';
import { timesheetFigureLabels } from '@erp/domain/attendance/timesheet';
import { msg } from '@erp/domain/core/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useRead } from '../../data/use-read';
import { TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { Screen } from '../../kit/screen';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Fact, Row } from '../../ui/row';
import { dayText, reasonLabel, resultStatus, shiftStatus, useTimesText } from './labels';
import { attendanceRoutes as routes } from './routes';

const m = {
  correct: msg('Điều chỉnh giờ', 'Correct the times'),
  void: msg('Không tính ca này', 'Void this shift'),
  punches: msg('Lượt chấm công', 'Punches'),
  corrections: msg('Các lần điều chỉnh', 'Corrections'),
};

function VoidSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const form = useCommandForm('shifts/void', { initial: { id }, onDone: onClose });
  return (
    <FormSheet form={form} title={m.void} action={m.void} kind="danger" onClose={onClose}>
      <TextField form={form} name="reason" label={reasonLabel} multiline autoFocus />
    </FormSheet>
  );
}

export default function ShiftScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const timesText = useTimesText();
  const [isVoiding, setVoiding] = useState(false);
  return (
    <Loaded read={useRead('shifts/get', { id })} title={shiftLabel} width="form">
      {(shift) => (
        <Screen
          width="form"
          title={dayText(shift.date)}
          subtitle={shift.userName}
          action={shift.canCorrect && { label: m.correct, icon: Pencil, ...go.to(routes.correctShift({ id })) }}
        >
          <Group>
            <Row title={shiftLabel} figure={timesText(shift)} status={shiftStatus(shift)} />
            <Fact
              label={timesheetFigureLabels.hours}
              value={shift.state === 'open' ? null : durationText(shift.minutes)}
            />
            <Fact
              label={timesheetFigureLabels.nightHours}
              value={shift.nightMinutes ? durationText(shift.nightMinutes) : null}
            />
          </Group>
          {shift.punches.length > 0 && (
            <Group title={m.punches}>
              {shift.punches.map((punch) => (
                <Row
                  key={punch.id}
                  title={joined(punchKindLabels[punch.kind], format.time(punch.at))}
                  detail={punch.doubt && punch.message}
                  status={resultStatus(punch.result)}
                  {...go.to(routes.punch({ id: punch.id }))}
                />
              ))}
            </Group>
          )}
          {shift.corrections.length > 0 && (
            <Group title={m.corrections}>
              {shift.corrections.map((correction, index) => (
                <Row
                  key={index}
                  title={correction.reason}
                  detail={joined(correction.byName, format.instant(correction.at))}
                  figure={timesText(correction) ?? shiftStateLabels.void}
                />
              ))}
            </Group>
          )}
          {shift.canCorrect && shift.state !== 'void' && (
            <Button kind="danger" label={m.void} onPress={() => setVoiding(true)} />
          )}
          {isVoiding && <VoidSheet id={id} onClose={() => setVoiding(false)} />}
        </Screen>
      )}
    </Loaded>
  );
}
