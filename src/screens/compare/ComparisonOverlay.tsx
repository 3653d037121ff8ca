import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Modal, Text } from 'react-native-paper';
import { comparePageHtml } from '../../generated/comparePage';
import { type Comparison, comparisonChanged } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SwitchRow } from '../../ui/SwitchRow';
import { SCREEN_MARGIN } from '../../ui/theme';
import { TitleBar } from '../../ui/TitleBar';
import { formatNumber } from '../../xml/quantities';
import { AppPage } from '../shell/AppPage';
import { useComparisonPage } from './useComparisonPage';

function ComparisonView({ comparison }: { readonly comparison: Comparison }): ReactElement {
  const dispatch = useAppDispatch();
  const [ignoresFormatting, setIgnoresFormatting] = useState(false);
  const { client, position, isAsWritten, moveToChange } = useComparisonPage(
    comparison,
    ignoresFormatting,
  );
  const hasChanges = position !== undefined && position.changeCount > 0;

  return (
    <ScreenFrame>
      <TitleBar
        title="Compare"
        subtitle={`− ${comparison.originalLabel}   + Your text`}
        onBack={() => dispatch(comparisonChanged(null))}
      />
      <View style={styles.options}>
        <SwitchRow
          label="Ignore formatting"
          value={ignoresFormatting}
          disabled={!position}
          onChange={setIgnoresFormatting}
        />
        {ignoresFormatting && isAsWritten && (
          <Caption role="alert">
            One of the texts cannot be formatted, so both are compared as written.
          </Caption>
        )}
      </View>
      <View style={commonStyles.fill}>
        <AppPage client={client} html={comparePageHtml} title="Comparison" isInteractive />
        {!position && (
          <ActivityIndicator aria-label="Comparing" size="large" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.footer}>
        <Text role="status" variant="titleSmall" style={commonStyles.fill}>
          {hasChanges
            ? `Change ${formatNumber(position.changeIndex + 1)} of ${formatNumber(position.changeCount)}`
            : position && 'No differences'}
        </Text>
        <IconAction
          label="Previous change"
          icon="chevron-up"
          disabled={!hasChanges}
          onPress={() => moveToChange(-1)}
        />
        <IconAction
          label="Next change"
          icon="chevron-down"
          disabled={!hasChanges}
          onPress={() => moveToChange(1)}
        />
      </View>
    </ScreenFrame>
  );
}

/** Covers the screens, since a prompt on any of them can ask for it and must outlast it. */
export function ComparisonOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const comparison = useAppSelector(state => state.feedback.comparison);
  if (!comparison) return null;
  return (
    <Modal
      visible
      onDismiss={() => dispatch(comparisonChanged(null))}
      style={styles.modal}
      contentContainerStyle={styles.content}
    >
      <ComparisonView comparison={comparison} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  content: { height: '100%' },
  options: { paddingHorizontal: SCREEN_MARGIN },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, padding: 4 },
});
