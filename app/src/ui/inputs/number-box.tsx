import { currencyDigits, currencySign, decimalMarks, numberText, type Currency } from '@erp/domain/core/format';
import { readingsOf, readNumber } from '@erp/domain/core/parse-number';
import { msg, type Language } from '@erp/domain/core/text';
import Big from 'big.js';
import { useLanguage, type Label } from '../language';
import { space } from '../theme';
import { Txt } from '../txt';
import { TextBox, useTypedText, type InputProps, type TypingProps } from './field';

const twoReadings = msg(
  'Số này đọc được hai cách. Hãy gõ {whole} hoặc {part}.',
  'This can be read two ways. Type {whole} or {part}.',
);

type Props<Value> = InputProps<Value> &
  TypingProps & {
    unit?: Label;
    /** How many of the value's units make the one that is typed, as cents make a dollar. */
    scale?: number;
  };

/** The language's own decimal mark is always that. The other one is too, unless it could be grouping thousands. */
function typedReadings(text: string, language: Language): string[] {
  const own = text.includes(decimalMarks[language]) && readNumber(text, decimalMarks[language]);
  return own ? [own] : readingsOf(text).sort((a, b) => Big(b).cmp(a));
}

const Unit = ({ unit }: { unit?: Label }) =>
  unit !== undefined && (
    <Txt color="quiet" lines={1} style={{ paddingRight: space(3), maxWidth: '45%', flexShrink: 0 }}>
      {unit}
    </Txt>
  );

/** An exact decimal. Text that is no number is passed on, marked, for validation to refuse. */
export function DecimalBox({ value, onChange, unit, error, scale = 1, ...props }: Props<string>) {
  const language = useLanguage();
  const spell = (decimal: string) => decimal.replace('.', decimalMarks[language]);
  const [text, setTyped] = useTypedText(value, (decimal) =>
    Number.isNaN(Number(decimal)) ? decimal : spell(Big(decimal).div(scale).toFixed()),
  );
  const [whole, part] = typedReadings(text, language);

  function type(typed: string | null) {
    const readings = typedReadings(typed ?? '', language);
    const read = typed?.trim()
      ? readings.length === 1
        ? Big(readings.join()).times(scale).toFixed()
        : `${typed}?`
      : null;
    setTyped({ text: typed ?? '', value: read });
    onChange(read);
  }

  const problem = whole && part ? twoReadings({ whole, part: spell(part) }) : error;
  return (
    <TextBox inputMode="decimal" end={<Unit unit={unit} />} {...props} error={problem} value={text} onChange={type} />
  );
}

/** A JSON number: days, a rank, a coordinate. */
export function NumberBox({ value, onChange, ...props }: Props<number>) {
  const [decimal, setTyped] = useTypedText(value, (number) => (Number.isFinite(number) ? Big(number).toFixed() : ''));

  function type(typed: string | null) {
    const read = typed === null ? null : Number(typed);
    setTyped({ text: typed ?? '', value: read });
    onChange(read);
  }

  return <DecimalBox {...props} value={decimal || null} onChange={type} />;
}

/** Whole money groups its digits as they are typed. */
export function MoneyBox({ currency, value, onChange, ...props }: Props<number> & { currency: Currency }) {
  const language = useLanguage();
  const grouped = (amount: Big.BigSource) => numberText(amount)[language];
  const [text, setTyped] = useTypedText(value, (amount) => (Number.isFinite(amount) ? grouped(amount) : ''));
  const unit = currencySign(currency);
  if (currencyDigits[currency])
    return (
      <NumberBox {...props} unit={unit} scale={10 ** currencyDigits[currency]} value={value} onChange={onChange} />
    );

  function type(typed: string | null) {
    // A keystroke leaves the marks out of place, so they are dropped. Pasted text is read as it is written.
    const isPasted = (typed ?? '').length > text.length + 1;
    const digits = (typed ?? '').replace(/[.,\s]/g, '');
    const isWhole = /^\d+$/.test(digits) && (!isPasted || readingsOf(typed ?? '').includes(Big(digits).toFixed()));
    const read = !digits ? null : isWhole ? Number(digits) : NaN;
    setTyped({ text: isWhole ? grouped(digits) : (typed ?? ''), value: read });
    onChange(read);
  }

  return <TextBox inputMode="numeric" end={<Unit unit={unit} />} {...props} value={text} onChange={type} />;
}
