const BETWEEN = ' | ';
const NOTHING = '-';

/** Several values in one cell, as a customer's contacts are. An empty one keeps its place, so columns stay in step. */
export const joinParts = (parts: (string | null | undefined)[]): string | undefined =>
  parts.some(Boolean) ? parts.map((part) => part || NOTHING).join(BETWEEN) : undefined;

export const splitParts = (text: string | undefined): (string | undefined)[] =>
  text?.split(BETWEEN).map((part) => (part.trim() === NOTHING ? undefined : part.trim() || undefined)) ?? [];
