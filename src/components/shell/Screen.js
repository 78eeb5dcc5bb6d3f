import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { sheetChanged } from '../../redux/statusSlice';
import { AddButton, IconButton } from '../ui/Button';
import { FILL, INERT, Inline, ROW } from '../ui/layout';
import { useSettling } from '../ui/settling';
import { Text } from '../ui/Text';
import { SPACE } from '../ui/theme';
import { NoticeBanner, PartialBanner, StatusBanner } from './Banners';
import { Toast } from './Toast';
import { useShortcuts } from './useShortcuts';

/** @import { PropsWithChildren, ReactNode } from 'react' */
/** @typedef {PropsWithChildren<{ title?: string, action?: ReactNode, add?: { label: string, onPress: () => void } | false }>} Props */

/** @param {Props & { header: ReactNode, hasTabBar?: boolean }} props */
function Frame({ header, hasTabBar, add, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { firstMoved, onLayoutAbove } = useSettling();
  const insets = {
    paddingTop: top,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[FILL, insets]}>
      {header}
      <View onLayout={onLayoutAbove}>
        <StatusBanner />
        <PartialBanner />
        <NoticeBanner />
      </View>
      <View style={FILL}>
        {/* Before the list, so that the keyboard reaches these without crossing every row. */}
        <View style={styles.floating}>
          <Toast name="syncToast" />
          <Toast name="toast" />
          {add && <AddButton {...add} />}
        </View>
        <View style={[FILL, firstMoved === 0 && INERT]}>{children}</View>
      </View>
    </View>
  );
}

/**
 * One of the four tabs.
 * @param {Props & { eyebrow?: string }} props
 */
export function TabScreen({ title, eyebrow, action, ...props }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const search = () => navigation.navigate('Search');
  const addTask =
    props.add && props.add.label === 'New task'
      ? props.add.onPress
      : () => dispatch(sheetChanged({ quickAdd: {} }));
  useShortcuts({ n: addTask, '/': search });
  const header = (
    <Inline wraps style={styles.tabHeader}>
      <View>
        {eyebrow && <Text type="detail">{eyebrow}</Text>}
        <Text role="heading" type="title">
          {title}
        </Text>
      </View>
      <View style={styles.tabActions}>
        {action}
        <IconButton label="Search" icon="search" onPress={search} />
        <IconButton label="Settings" icon="settings" onPress={() => navigation.navigate('Settings')} />
      </View>
    </Inline>
  );
  return <Frame header={header} hasTabBar {...props} />;
}

/**
 * A screen above the tabs, or one of signing in. A `field` takes the title's place.
 * @param {Props & { onBack?: (() => void) | null, field?: ReactNode }} props
 */
export function Screen({ title, field, action, onBack, ...props }) {
  const navigation = useAppNavigation();
  useShortcuts(onBack === null ? {} : { Escape: onBack ?? navigation.goBack });
  const header = (
    <View style={styles.header}>
      {onBack !== null && (
        <IconButton label="Back" icon="back" color="text" onPress={onBack ?? navigation.goBack} />
      )}
      {field ?? (
        <Text role={title ? 'heading' : undefined} type="cardTitle" style={FILL}>
          {title}
        </Text>
      )}
      {action}
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <Frame header={header} {...props} />
    </KeyboardAvoidingView>
  );
}

/** @param {PropsWithChildren} props */
export const Form = ({ children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  tabHeader: { paddingTop: 20, paddingBottom: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  tabActions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: SPACE.sm },
  header: { ...ROW, minHeight: 60, paddingHorizontal: SPACE.xs },
  floating: {
    position: 'absolute',
    zIndex: 1,
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.lg,
    alignItems: 'flex-end',
    gap: SPACE.md,
    pointerEvents: 'box-none',
  },
  form: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});
