import type * as z from 'zod';
import { inEachLanguage, msg, type Text } from './text';
import { wordedIn } from './validation';
import type { FailureDetails } from './wire';

const m = {
  notAllowed: msg(
    'Vai trò của bạn không được làm việc này. Hãy hỏi quản trị viên.',
    'Your role may not do this. Ask your administrator.',
  ),
  notFound: msg('Không tìm thấy: {what}.', '{what} not found.'),
  tooMuch: msg(
    'Số tiền hoặc số lượng vượt giới hạn cho phép. Hãy kiểm tra lại các con số.',
    'An amount or quantity would pass its limit. Check the figures.',
  ),
};

/** Thrown to turn a request down. Whatever its use case had written is undone. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Text,
    readonly details?: FailureDetails,
  ) {
    super(text.en);
  }
}

/** A business rule says no. Name the `field` and the form shows the text beside it. */
export const refused = (code: string, text: Text, details?: FailureDetails) => new Refusal(409, code, text, details);

export const notAllowed = (text: Text = m.notAllowed) => new Refusal(403, 'not_allowed', text);

export const notFound = (what: Text) => new Refusal(404, 'not_found', m.notFound({ what }));

export const overLimit = () => refused('over_limit', m.tooMuch);

export const malformed = (field: string, problem: Text) =>
  new Refusal(
    400,
    'malformed',
    inEachLanguage((language) => `${field}: ${problem[language]}`),
    { field },
  );

export function found<Record>(record: Record | undefined, what: Text): Record {
  if (record === undefined) throw notFound(what);
  return record;
}

export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problem = inEachLanguage(
    (language) => schema.safeParse(value, wordedIn(language)).error?.issues[0]?.message ?? '',
  );
  throw malformed(result.error.issues[0]?.path.join('.') || 'body', problem);
}
