import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field, PickerButton } from './Field';
import { Icon } from './Icon';
import { FILL, ROW } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { SPACE, themed } from './theme';
import { Touchable } from './Touchable';

/**
 * Picks one of a list. A value that is not in the list shows as the option whose value is null.
 * @template Value
 * @param {import('./Field').Choice<Value> & { error?: string, isChip?: boolean }} props
 */
export function Select({ label, options, value, onChange, error, isChip }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen =
    options.find((option) => option.value === value) ?? options.find((option) => option.value === null);
  const text = chosen?.label ?? 'Choose';
  const close = () => setOpen(false);
  const open = () => setOpen(true);
  const list = useRef(/** @type {FlatList | null} */ (null));
  const chosenRow = useRef(null);
  const index = chosen ? options.indexOf(chosen) : 0;
  // The list knows where its rows are a frame after they do.
  const reveal = () =>
    requestAnimationFrame(() => list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }));

  return (
    <>
      {isChip ? (
        <Chip
          role="button"
          label={text}
          name={`${label}: ${text}`}
          isOn={options[0].value === null && chosen !== options[0]}
          endIcon="down"
          onPress={open}
        />
      ) : (
        <Field label={label} error={error}>
          <PickerButton
            label={label}
            text={text}
            isEmpty={chosen?.value == null}
            icon="down"
            onPress={open}
          />
        </Field>
      )}
      {isOpen && (
        <Overlay title={label} firstFocus={chosenRow} onClose={close}>
          <FlatList
            ref={list}
            role="radiogroup"
            aria-label={label}
            data={options}
            initialNumToRender={index + 16}
            onScrollToIndexFailed={() => {}}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => (
              <Touchable
                {...(item === chosen && { ref: chosenRow, onLayout: reveal })}
                role="radio"
                aria-checked={item === chosen}
                style={styles.option}
                onPress={() => {
                  close();
                  if (item !== chosen) onChange(item.value);
                }}
              >
                <Text color={item === chosen ? 'accent' : 'text'} style={FILL}>
                  {item.label}
                </Text>
                {item === chosen && <Icon name="check" color="accent" />}
              </Touchable>
            )}
          />
          <Button label="Cancel" kind="link" onPress={close} />
        </Overlay>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  option: {
    ...ROW,
    minHeight: 48,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
