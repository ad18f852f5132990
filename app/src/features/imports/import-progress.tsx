import { percentText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { useEffect, useState } from 'react';
import { useClient } from '../../data/use-client';
import { BarRow } from '../../ui/charts/bar-row';
import { Group } from '../../ui/group';

const ASK_EVERY_MS = 600;

const m = {
  checking: msg('Đang kiểm tra các dòng…', 'Checking the rows…'),
  saving: msg('Đang lưu…', 'Saving…'),
  allOrNothing: msg(
    'Chỉ khi mọi dòng đều lưu được thì dữ liệu mới được ghi.',
    'Nothing is kept unless every row is saved.',
  ),
};

/** It asks again and again, since no live update tells of work that is not yet committed. */
export function ImportProgress({ fileId }: { fileId: string }) {
  const client = useClient();
  const [percent, setPercent] = useState(0);
  useEffect(() => {
    const ask = () =>
      client.read('imports/progress', { fileId }).then(
        (progress) => setPercent((before) => Math.max(before, progress.percent ?? 0)),
        // The commit itself reports a lost connection.
        () => {},
      );
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [client, fileId]);

  return (
    <Group footnote={m.allOrNothing}>
      <BarRow
        label={percent ? m.saving : m.checking}
        figure={percentText(percent)}
        share={percent / 100}
        tone="accent"
      />
    </Group>
  );
}
