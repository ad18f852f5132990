import { overLimit, Refusal, refused } from '@erp/domain/core/refusal';
import { msg, type Language } from '@erp/domain/core/text';
import type { Failure } from '@erp/domain/core/wire';
import pg from 'pg';

const m = {
  notSignedIn: msg('Hãy đăng nhập lại.', 'Sign in again.'),
  noMembership: msg('Hãy đề nghị quản trị viên cấp quyền truy cập', 'Ask your administrator for access'),
  duplicate: msg('Bản ghi này đã có. Hãy tải lại và kiểm tra.', 'This record exists already. Reload and check.'),
  missingLink: msg(
    'Không tìm thấy một bản ghi được nhắc đến. Hãy chọn lại.',
    'A record that this refers to was not found. Choose it again.',
  ),
  unavailable: msg('Máy chủ đang bận. Hãy thử lại sau ít phút.', 'The server is busy. Try again in a moment.'),
  internal: msg('Máy chủ gặp lỗi. Hãy thử lại.', 'Something went wrong on the server. Try again.'),
};

export const notSignedIn = () => new Refusal(401, 'not_signed_in', m.notSignedIn);
export const noMembership = () => new Refusal(403, 'no_membership', m.noMembership);

/** The refusal that an error stands for, constraints included, or undefined for a fault. */
export function refusalOf(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof pg.DatabaseError)) return undefined;
  if (error.code === '23505' || error.code === '23P01') return refused('duplicate', m.duplicate);
  if (error.code === '23503') return new Refusal(404, 'not_found', m.missingLink);
  return error.code === '23514' || error.code === '22003' ? overLimit() : undefined;
}

/** A service other than the database is away. The request may be sent again as it is. */
export class Outage extends Error {}

const isConnectionFault = (error: unknown) =>
  error instanceof Error &&
  (/^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test((error as { code?: string }).code ?? '') ||
    /connection (terminated|error)|trying to connect/i.test(error.message));

/** What the caller is told of a fault, which is nothing about its cause. */
export const faultOf = (error: unknown): Refusal =>
  error instanceof Outage || isConnectionFault(error)
    ? new Refusal(503, 'unavailable', m.unavailable)
    : new Refusal(500, 'internal', m.internal);

export const failureOf = ({ code, text, details }: Refusal, language: Language): Failure => ({
  code,
  message: text[language],
  details,
});
