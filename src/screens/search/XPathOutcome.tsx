import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { copyText } from '../../store/files/outputCommands';
import { useAppSelector, useRunCommand } from '../../store/hooks';
import { ActionChip } from '../../ui/ActionChip';
import { commonStyles } from '../../ui/commonStyles';
import { StatusCard } from '../../ui/StatusCard';
import { useAppTheme } from '../../ui/theme';
import type { TextRange } from '../../xml/textChange';

const MAX_SHOWN_LENGTH = 2000;
const TYPE_TITLES = { boolean: 'Boolean', number: 'Number', string: 'String' };

export function XPathValue({
  type,
  value,
}: {
  readonly type: keyof typeof TYPE_TITLES;
  readonly value: string;
}): ReactElement {
  const run = useRunCommand();
  const shownValue =
    value.length > MAX_SHOWN_LENGTH ? `${value.slice(0, MAX_SHOWN_LENGTH)}…` : value;
  return (
    <StatusCard
      testID="xpath-value"
      tone="accent"
      title={TYPE_TITLES[type]}
      message={shownValue || '(empty)'}
    >
      <ActionChip icon="content-copy" label="Copy value" onPress={() => run(copyText(value))} />
    </StatusCard>
  );
}

export function XPathError({
  message,
  range,
}: {
  readonly message: string;
  readonly range?: TextRange;
}): ReactElement {
  const { colors } = useAppTheme();
  const expression = useAppSelector(state => state.search.form.expression);
  return (
    <StatusCard
      testID="xpath-error"
      tone="error"
      title={range ? `Error at character ${range.start + 1}` : 'Cannot evaluate'}
      message={message}
    >
      {range && (
        <Text variant="bodyLarge" style={commonStyles.code}>
          {expression.slice(0, range.start)}
          <Text
            style={[
              commonStyles.code,
              styles.fault,
              { color: colors.onError, backgroundColor: colors.error },
            ]}
          >
            {expression.slice(range.start, range.end) || '\u00a0'}
          </Text>
          {expression.slice(range.end)}
        </Text>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({ fault: { textDecorationLine: 'underline' } });
