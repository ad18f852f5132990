import { Refusal } from '@erp/domain/core/refusal';

export type ForEachLine = <Line, Result>(lines: readonly Line[], work: (line: Line) => Result) => Result[];

/** Maps a document's lines. A refusal's `field` then says which line it is about: `lines.3.qty`. */
export const eachLine: ForEachLine = (lines, work) =>
  lines.map((line, index) => {
    try {
      return work(line);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const field = `lines.${index}.${error.details?.field ?? 'itemId'}`;
      throw new Refusal(error.status, error.code, error.text, { ...error.details, field });
    }
  });
