import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { TYPE } from '../../components/ui/Text';
import { RADIUS, SPACE, themed, TOUCH_SIZE, useColors } from '../../components/ui/theme';

/** @param {{ value: string, onChange: (text: string) => void }} props */
export function SearchField({ value, onChange }) {
  const styles = useStyles();
  const input = useRef(/** @type {TextInput | null} */ (null));
  const [isFocused, setFocused] = useState(false);
  function clear() {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={18} />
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
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {!!value && <IconButton label="Clear" icon="close" onPress={clear} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
}));
