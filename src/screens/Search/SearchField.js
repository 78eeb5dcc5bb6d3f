import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { TYPE } from '../../components/ui/Text';
import { outlined, SPACE, themed, TOUCH_SIZE, useColors } from '../../components/ui/theme';

/** @param {{ value: string, onChange: (text: string) => void }} props */
export function SearchField({ value, onChange }) {
  const styles = useStyles();
  const input = useRef(/** @type {TextInput | null} */ (null));
  function clear() {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={useColors().muted}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      <View style={styles.clear}>{!!value && <IconButton label="Clear" icon="close" onPress={clear} />}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  field: { flex: 1, justifyContent: 'center', marginLeft: SPACE.xs, marginRight: SPACE.md },
  input: {
    ...outlined(colors),
    minHeight: TOUCH_SIZE,
    paddingLeft: 38,
    paddingRight: TOUCH_SIZE,

    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
