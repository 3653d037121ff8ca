import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { showNextIssue } from '../../store/check/fixCommands';
import { checkDocument } from '../../store/check/liveCheck';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { ActionChip } from '../../ui/ActionChip';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { TONE_ICONS } from '../../ui/tones';
import { formatCount } from '../../xml/quantities';
import { useAppNavigation } from '../shell/navigation';
import { VERDICTS } from '../validate/verdicts';

/** Shows the result of live checking. Each tap steps to the next issue. */
export function CheckChip(): ReactElement | null {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isChecked = useAppSelector(
    state => state.check.version !== null && state.document.text.length > 0,
  );
  const hasFailed = useAppSelector(state => state.check.hasFailed);
  const hasIssues = useAppSelector(state => state.check.issues.length > 0);
  const errorCount = useAppSelector(state => state.check.errorCount);
  const verdict = VERDICTS[useAppSelector(state => state.check.verdict)];

  if (hasFailed)
    return (
      <ActionChip
        tone="warning"
        icon="refresh"
        label="Check again"
        onPress={() => run(checkDocument())}
      />
    );
  if (!isChecked) return null;
  const label = errorCount > 0 ? formatCount(errorCount, 'error') : verdict.label;
  const tone = errorCount === 0 && hasIssues ? 'warning' : verdict.tone;
  return (
    <ActionChip
      tone={tone}
      icon={TONE_ICONS[tone]}
      label={fontScale > MAX_BAR_FONT_SCALE ? String(errorCount || '') : label}
      accessibilityLabel={`${label}. ${hasIssues ? 'Next problem' : 'Details'}`}
      onPress={() => (hasIssues ? dispatch(showNextIssue()) : navigation.navigate('Validate'))}
    />
  );
}
