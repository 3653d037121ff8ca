import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { applyFix } from '../../store/check/fixCommands';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { issuePanelChanged } from '../../store/view/viewSlice';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../../ui/theme';
import { getToneColors, TONE_ICONS } from '../../ui/tones';
import { FixChips } from '../document/FixChips';

/** The message and the fixes of the focused issue, directly above the keyboard. */
export function IssuePanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const theme = useAppTheme();
  const issue = useAppSelector(state => state.check.focusedIssue);
  if (!issue) return null;
  const { color, backgroundColor } = getToneColors(theme, issue.severity);
  return (
    <View testID="issue-panel" style={{ backgroundColor }}>
      <View style={styles.message}>
        <Icon source={TONE_ICONS[issue.severity]} size={20} color={color} />
        <Text
          role="alert"
          variant="bodyMedium"
          numberOfLines={5}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}
        >
          {issue.message}
        </Text>
      </View>
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <ScrollingRow>
            <FixChips issue={issue} onFix={title => run(applyFix(issue, title))} />
          </ScrollingRow>
        </View>
        <IconAction
          label="Hide problem"
          icon="close"
          onPress={() => dispatch(issuePanelChanged(false))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingTop: 10 },
});
