import { useEffect, useRef } from 'react';
import type { DatePickerProps } from '../../src/device';

/** An unseen input under the field, there only to anchor the browser's own picker. */
export function DatePicker({ mode, value, onPick }: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => input.current?.showPicker(), []);
  return (
    <input
      ref={input}
      type={mode}
      aria-hidden
      tabIndex={-1}
      defaultValue={value}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{
        position: 'absolute',
        left: 0,
        bottom: 0,
        height: 0,
        padding: 0,
        border: 0,
        opacity: 0,
        pointerEvents: 'none',
      }}
    />
  );
}
