export const languages = ['vi', 'en'] as const;
export type Language = (typeof languages)[number];

/** Words for people, in every language at once, so that they can be stored and read later by anyone. */
export type Text = Readonly<Record<Language, string>>;

type Placeholders<S> = S extends `${string}{${infer Name}}${infer Rest}` ? Name | Placeholders<Rest> : never;
type Value = string | number | Text;
type Message<Names extends string> = [Names] extends [never] ? Text : (values: Record<Names, Value>) => Text;

export const inEachLanguage = (write: (language: Language) => string): Text => ({ vi: write('vi'), en: write('en') });

export const translate = (value: Value, language: Language): string =>
  typeof value === 'object' ? value[language] : String(value);

/**
 * A text or, when it has `{placeholders}`, a function that fills them in.
 * `enOne` replaces `en` when `count` is 1; Vietnamese has no plural.
 */
export function msg<Vi extends string, En extends string>(
  vi: Vi,
  en: En,
  enOne?: string,
): Message<Placeholders<Vi | En>>;
export function msg(vi: string, en: string, enOne = en): Text | ((values: Record<string, Value>) => Text) {
  if (!(vi + en).includes('{')) return { vi, en };
  return (values) =>
    inEachLanguage((language) => {
      const template = language === 'vi' ? vi : values.count === 1 ? enOne : en;
      return template.replace(/\{(\w+)\}/g, (_, name: string) => translate(values[name] ?? '', language));
    });
}

/** The form in which text is searched: no case, no marks, and đ as d, which decomposing alone does not give. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[đð]/g, 'd');

export const searchWords = (search = ''): string[] => fold(search).split(/\s+/).filter(Boolean);
