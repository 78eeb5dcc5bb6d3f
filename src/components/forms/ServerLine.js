import { StyleSheet, View } from 'react-native';
import { serverName } from '../../domain/addresses';
import { CAN_CHOOSE_SERVER } from '../../services/serverUrl';
import { Button } from '../ui/Button';
import { FILL, ROW } from '../ui/layout';
import { Text } from '../ui/Text';
import { SPACE } from '../ui/theme';

/**
 * In a browser, the server is the page's own.
 * @param {{ url: string, onChange: () => void }} props
 */
export const ServerLine = ({ url, onChange }) =>
  CAN_CHOOSE_SERVER && (
    <View style={styles.line}>
      <Text type="detail" style={FILL}>
        Server: {serverName(url)}
      </Text>
      <Button label="Change" name="Change server" kind="link" onPress={onChange} />
    </View>
  );

const styles = StyleSheet.create({ line: { ...ROW, marginVertical: -SPACE.sm, marginRight: -SPACE.md } });
