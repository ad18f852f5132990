import { approvalStatusLabels, type ApprovalStatus } from '@erp/domain/approvals/entities';
import { DAY, HOUR, MINUTE } from '@erp/domain/core/dates';
import { msg, type Text } from '@erp/domain/core/text';
import { match } from 'ts-pattern';
import type { Status } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

export const approvalWords = {
  reject: msg('Từ chối', 'Reject'),
  urgent: msg('Khẩn', 'Urgent'),
  requester: msg('Người gửi', 'Requester'),
  decided: msg('Đã xử lý', 'Decided'),
};

const ages = [
  [DAY, msg('{count} ngày trước', '{count} days ago', '1 day ago')],
  [HOUR, msg('{count} giờ trước', '{count} hours ago', '1 hour ago')],
  [MINUTE, msg('{count} phút trước', '{count} min ago')],
] as const;
const justNow = msg('Vừa gửi', 'Just now');

export function ageText(since: string, now: string): Text {
  const age = Date.parse(now) - Date.parse(since);
  const [unit, words] = ages.find(([length]) => age >= length) ?? [];
  return unit && words ? words({ count: Math.floor(age / unit) }) : justNow;
}

export function namesOf(people: readonly { fullName: string }[], most: number): string {
  const named = people.slice(0, most).map((person) => person.fullName);
  return named.join(', ') + (people.length > most ? ` +${people.length - most}` : '');
}

export const statusOf = (status: ApprovalStatus): Status => ({
  label: approvalStatusLabels[status],
  tone: match<ApprovalStatus, Tone>(status)
    .with('pending', () => 'accent')
    .with('approved', () => 'good')
    .with('rejected', () => 'bad')
    .with('cancelled', () => 'quiet')
    .exhaustive(),
});
