import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { useState } from 'react';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { DateBox } from '../../ui/inputs/date-box';
import { Stack } from '../../ui/layout';
import { space } from '../../ui/theme';

const label = msg('Tính đến ngày', 'As of');

/** The date in a screen's `asOf` parameter, or else today. */
export function useAsOf({ asOf }: { asOf?: string }): string {
  const { today } = useFormat();
  return date.safeParse(asOf).data ?? today;
}

export function AsOfBox({ asOf }: { asOf: string }) {
  const go = useGo();
  const [typed, setTyped] = useState<string | null>(asOf);

  function type(value: string | null) {
    setTyped(value);
    if (value && date.safeParse(value).success) go.setParams({ asOf: value });
  }

  return (
    <Stack style={{ maxWidth: space(60) }}>
      <DateBox label={label} value={typed} onChange={type} />
    </Stack>
  );
}
