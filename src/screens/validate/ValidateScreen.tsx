import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ReportIssue } from '../../engine/schemas/reportIssues';
import type { ValidationReport } from '../../engine/schemas/validationReport';
import { copyText } from '../../store/files/outputCommands';
import { useAppSelector, useRunCommand } from '../../store/hooks';
import { formatOmittedIssues, formatReport } from '../../store/validation/formatReport';
import { ActionChip } from '../../ui/ActionChip';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { StatusCard } from '../../ui/StatusCard';
import { TitleBar } from '../../ui/TitleBar';
import { formatCount } from '../../xml/quantities';
import { useAppNavigation } from '../shell/navigation';
import { IssueCard } from './IssueCard';
import { SchemaChooser } from './SchemaChooser';
import { SyntaxErrorCard } from './SyntaxErrorCard';
import { VERDICTS } from './verdicts';

const RUN_BUTTON_CLEARANCE = 60;

function WellFormedCard(): ReactElement {
  const isChecked = useAppSelector(({ check, document }) => check.version === document.version);
  const hasFailed = useAppSelector(state => state.check.hasFailed);
  const error = useAppSelector(({ check }) =>
    check.issues.find(({ kind, severity }) => kind === 'wellformed' && severity === 'error'),
  );
  if (!isChecked)
    return (
      <StatusCard
        testID="well-formed"
        tone="neutral"
        title={hasFailed ? 'Not checked. Tap Run.' : 'Checking…'}
      />
    );
  return error ? (
    <SyntaxErrorCard testID="well-formed" issue={error} />
  ) : (
    <StatusCard testID="well-formed" tone="success" title="Well-formed" />
  );
}

function VerdictCard({
  report,
  isStale,
}: {
  readonly report: ValidationReport;
  readonly isStale: boolean;
}): ReactElement {
  const run = useRunCommand();
  const name = useAppSelector(state => state.document.name);
  const { errorCount, warningCount, summary } = report;
  const { label, tone } = VERDICTS[report.verdict];
  const title = [
    label,
    errorCount > 0 && formatCount(errorCount, 'error'),
    warningCount > 0 && formatCount(warningCount, 'warning'),
  ]
    .filter(Boolean)
    .join(' · ');
  if (isStale) {
    return (
      <StatusCard
        testID="verdict"
        tone="warning"
        title="Out of date"
        message="The document has changed since these results. Run again."
      />
    );
  }
  return (
    <StatusCard testID="verdict" tone={tone} title={title} message={summary}>
      <ActionChip
        icon="content-copy"
        label="Copy results"
        onPress={() => run(copyText(formatReport(name, report)))}
      />
    </StatusCard>
  );
}

export function ValidateScreen(): ReactElement {
  const navigation = useAppNavigation();
  const name = useAppSelector(state => state.document.name);
  const report = useAppSelector(state => state.validation.report);
  const isStale = useAppSelector(
    ({ validation, document }) => validation.report?.version !== document.version,
  );
  const listRef = useRef<FlatList<ReportIssue>>(null);
  const verdictOffset = useRef(0);
  const hasReport = report !== null;

  // On a small screen the result of Run would otherwise be out of sight.
  useEffect(() => {
    if (hasReport)
      listRef.current?.scrollToOffset({ offset: verdictOffset.current - RUN_BUTTON_CLEARANCE });
  }, [hasReport]);

  const omittedIssues = report && formatOmittedIssues(report);
  return (
    <ScreenFrame>
      <TitleBar title="Validate" subtitle={name} onBack={() => navigation.goBack()} />
      <FlatList
        ref={listRef}
        testID="issues"
        data={report?.issues}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={commonStyles.column}
        ListHeaderComponent={
          <View style={styles.header}>
            <WellFormedCard />
            <SchemaChooser />
            <View
              aria-live="polite"
              onLayout={({ nativeEvent }) => (verdictOffset.current = nativeEvent.layout.y)}
            >
              {report && <VerdictCard report={report} isStale={isStale} />}
            </View>
          </View>
        }
        renderItem={({ item }) => <IssueCard issue={item} isStale={isStale} />}
        ListFooterComponent={
          omittedIssues ? <Caption style={styles.footer}>{omittedIssues}</Caption> : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: 20 }, footer: { textAlign: 'center' } });
