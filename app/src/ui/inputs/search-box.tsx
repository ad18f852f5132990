import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../icon';
import { useT, words } from '../language';
import { radius, space, useColors } from '../theme';
import { useBoxStyles } from './field';

const TYPING_PAUSE_MS = 150;

/** Calls `onSearch`, which must keep its identity, when typing pauses. */
export function SearchBox({
  onSearch,
  autoFocus,
}: {
  onSearch: (search: string | undefined) => void;
  autoFocus?: boolean;
}) {
  const label = useT()(words.search);
  const styles = useBoxStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View
      style={[
        styles.box,
        { paddingLeft: space(3), borderColor: colors.line, borderRadius: radius.group },
        isFocused && styles.focused,
      ]}
    >
      <Icon glyph={Search} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={300}
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}
