import { dateIn, wallClock } from '@erp/domain/core/dates';
import { dateText, instantText, moneyText, percentText, quantityText } from '@erp/domain/core/format';
import { useClient, useMember } from '../data/use-client';

/** Lets a missing value through, so that a hidden or empty field needs no check at each use. */
const orNothing =
  <Value, Rest extends unknown[], Result>(format: (value: Value, ...rest: Rest) => Result) =>
  <Given extends Value | null | undefined>(value: Given, ...rest: Rest) =>
    (value === null || value === undefined ? undefined : format(value, ...rest)) as Given extends Value
      ? Result
      : undefined;

/** Figures and dates as people read them, in the company's currency and time zone. */
export function useFormat() {
  const { currency, timeZone } = useMember().company;
  const now = new Date(Date.now() + useClient().session.transport.clockError).toISOString();
  return {
    /** By the server's clock, as far as the device knows it. */
    now,
    today: dateIn(now, timeZone),
    money: orNothing((amount: number | string) => moneyText(amount, currency)),
    quantity: orNothing(quantityText),
    percent: orNothing(percentText),
    date: orNothing(dateText),
    instant: orNothing((instant: string) => instantText(instant, timeZone)),
    time: orNothing((instant: string) => wallClock(instant, timeZone).time),
  };
}
