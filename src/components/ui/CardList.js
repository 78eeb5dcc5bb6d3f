import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { HoldContext, useHeld } from './holding';
import { CardSlice } from './Row';
import { INERT, useSettling } from './settling';
import { Text } from './Text';
import { FLOATING_CLEARANCE, SPACE } from './theme';

/** @import { ReactElement } from 'react' */

/**
 * @template Item
 * @typedef {object} Section
 * @property {string} key
 * @property {string} [title] A section with a title shows even when it is empty.
 * @property {number} [count]
 * @property {import('./theme').Color} [color]
 * @property {ReactElement} [action]
 * @property {Item[]} items
 * @property {import('react').ComponentType<{ item: Item }>} Item
 */

/** What every list shares: a screenful first, and little beyond it kept mounted. */
export const LIST_PROPS = {
  initialNumToRender: 12,
  windowSize: 5,
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: FLOATING_CLEARANCE },
};

/** @typedef {{ section: Section<any>, index: number }} Line A heading has the index -1. */

/**
 * Sections of rows, each drawn as one card.
 * @param {{ sections: Section<any>[], header?: ReactElement | null, empty: ReactElement | null, onEndReached?: () => void }} props
 */
export function CardList({ sections, header, empty, onEndReached }) {
  const [shown, hold] = useHeld(sections);
  /** @type {Line[]} */
  const lines = [];
  for (const section of shown) {
    for (let index = section.title ? -1 : 0; index < section.items.length; index++)
      lines.push({ section, index });
  }
  const { firstMoved, onLayoutAbove } = useSettling(lines.map(keyOf));
  return (
    <HoldContext value={hold}>
      <FlatList
        {...LIST_PROPS}
        data={lines}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderLine(item, index >= firstMoved)}
        ListHeaderComponent={<View onLayout={onLayoutAbove}>{header}</View>}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
      />
    </HoldContext>
  );
}

/** @param {Line} line */
const keyOf = ({ section, index }) => (index < 0 ? `heading ${section.key}` : section.items[index].id);

const Slice = memo(
  /** @param {{ Item: Section<any>['Item'], item: unknown, isFirst: boolean, isLast: boolean, isInert: boolean }} props */
  ({ Item, item, ...edges }) => (
    <CardSlice {...edges}>
      <Item item={item} />
    </CardSlice>
  ),
);

/**
 * @param {Line} line
 * @param {boolean} isInert
 */
function renderLine({ section, index }, isInert) {
  const { title, count, color, action, items, Item } = section;
  if (index >= 0)
    return (
      <Slice
        Item={Item}
        item={items[index]}
        isFirst={index === 0}
        isLast={index === items.length - 1}
        isInert={isInert}
      />
    );
  return (
    <View style={[styles.heading, action && styles.withAction, isInert && INERT]}>
      <Text role="heading" aria-level={2} type="strong" color={color} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <Text color="muted">{count.toLocaleString()}</Text>}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: 20,
    paddingBottom: SPACE.sm,
  },
  withAction: { paddingTop: SPACE.sm, paddingBottom: 0 },
  title: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
