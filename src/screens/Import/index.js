import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { counted } from '../../components/ui/format';
import { Message } from '../../components/ui/Message';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SegmentedField } from '../../components/ui/Segmented';
import { ErrorText, Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { useShortened } from '../../components/ui/useShortened';
import { describeAdded, useImport } from './useImport';

/** @typedef {{ id: string, text: string, place?: string, isError?: boolean }} Line */

const LINES_AT_FIRST = 6;
const ABOUT =
  'Choose an export from this app, or Todoist projects saved as CSV. You will see what they hold before anything is added, and nothing here is overwritten.';
/** @type {{ value: boolean | undefined, label: string }[]} */
const ORDERS = [
  { value: true, label: 'Day first' },
  { value: false, label: 'Month first' },
];

/**
 * @param {import('../../redux/importing').PreviewedFile} file
 * @returns {Omit<Line, 'id'>[]}
 */
function linesOf({ error, plan }) {
  if (!plan) return [{ text: `Not imported. ${error}`, isError: true }];
  const added = describeAdded([plan]);
  const present =
    plan.present > 0 ? ` ${counted(plan.present, 'record')} already here will stay unchanged.` : '';
  return [{ text: `${added ? `Adds ${added}.` : 'Nothing to add.'}${present}` }, ...plan.remarks];
}

/** @param {{ item: Line }} props */
const PreviewLine = ({ item: { place, text, isError } }) => (
  <View style={styles.line}>
    {!!place && (
      <Text type="label" color="warning">
        {place}
      </Text>
    )}
    <Text type={place ? 'detail' : 'body'} color={isError ? 'danger' : 'text'}>
      {text}
    </Text>
  </View>
);

/** @param {import('../../navigation/routes').ScreenProps<'Import'>} props */
export function Import({ navigation }) {
  const { files, isDayFirst, progress, error, choose, answerOrder, importNow } = useImport(() =>
    navigation.popTo('Tabs', { screen: 'Goals' }),
  );
  const shortened = useShortened(LINES_AT_FIRST);
  const sections = files.map((file, key) => {
    const lines = linesOf(file).map((line, at) => ({ ...line, id: `${key} ${at}` }));
    return { ...shortened(String(key), lines), title: file.name, Item: PreviewLine };
  });
  const ambiguousDate = files.find(({ reading }) => reading?.ambiguousDate)?.reading?.ambiguousDate;
  const canImport =
    describeAdded(files.flatMap(({ plan }) => plan ?? [])) !== '' &&
    (!ambiguousDate || isDayFirst !== undefined);

  return (
    <Screen title="Import">
      <CardList
        sections={sections}
        empty={<Message icon="importing" title="Bring your work in" text={ABOUT} />}
      />
      <View style={styles.controls}>
        <ErrorText>{error?.message}</ErrorText>
        {progress ? (
          <ProgressBar percent={progress.percent} caption={progress.doing} />
        ) : (
          <>
            {!!ambiguousDate && (
              <SegmentedField
                label={`Is ${ambiguousDate} written day first or month first?`}
                options={ORDERS}
                value={isDayFirst}
                onChange={answerOrder}
              />
            )}
            {canImport && <Button label="Import now" onPress={importNow} />}
            <Button
              label={files.length > 0 ? 'Choose other files' : 'Choose files'}
              kind={files.length > 0 ? 'secondary' : 'primary'}
              onPress={choose}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  controls: { gap: SPACE.sm, padding: SPACE.lg },
});
