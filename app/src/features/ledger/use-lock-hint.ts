import { addDays } from '@erp/domain/core/dates';
import { dateText } from '@erp/domain/core/format';
import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { useMember } from '../../data/use-client';

const postsLater = msg(
  'Kỳ này đã khóa, nên sẽ ghi sổ vào ngày {date}.',
  'That period is closed, so this will post on {date}.',
);

/** What to say under a document's date when it falls in a closed month. */
export function useLockHint(typed: string | null | undefined) {
  const { lockDate } = useMember().company;
  const day = date.safeParse(typed).data;
  return lockDate && day && day <= lockDate ? postsLater({ date: dateText(addDays(lockDate, 1)) }) : undefined;
}
