import { msg } from '@erp/domain/core/text';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/inputs/field';
import { useLayout } from '../../ui/theme';

const m = { typed: msg('Hoặc gõ mã', 'Or type the code'), find: msg('Tìm mã', 'Find code') };

/** A keyboard scanner sends the GS1 separator as Ctrl and ], which a text box would drop. */
const isSeparator = ({ key, ctrlKey }: { key: string; ctrlKey?: boolean }) => ctrlKey === true && key === ']';

/** Takes the focus back between codes at a desk, and on a phone once a code has come by keyboard. */
export function CodeBox({ onCode, takesKeys }: { onCode: (code: string) => void; takesKeys: boolean }) {
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [usesKeyboard, setUsesKeyboard] = useState(useLayout().hasTables);
  useEffect(() => void (takesKeys && usesKeyboard && input.current?.focus()), [takesKeys, usesKeyboard]);

  function submit() {
    if (typed?.trim()) onCode(typed.trim());
    setTyped(null);
  }

  return (
    <TextBox
      ref={input}
      label={m.typed}
      value={typed}
      onChange={setTyped}
      onKeyPress={({ nativeEvent }) => isSeparator(nativeEvent) && setTyped(`${typed ?? ''}␝`)}
      onSubmit={() => {
        setUsesKeyboard(true);
        submit();
      }}
      blurOnSubmit={false}
      autoCapitalize="none"
      end={<IconButton label={m.find} icon={Search} onPress={submit} />}
    />
  );
}
