import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Text } from 'react-native-paper';
import { MAX_FONT_SIZE, MIN_FONT_SIZE, type Settings } from '../../storage/settingsStorage';
import { toastShown } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { clearRecentFiles } from '../../store/library/libraryCommands';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { ActionButton } from '../../ui/ActionButton';
import { type Choice, ChoiceChips } from '../../ui/ChoiceChips';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SwitchRow } from '../../ui/SwitchRow';
import { SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { TitleBar } from '../../ui/TitleBar';
import { useAppNavigation } from '../shell/navigation';

const INDENT_CHOICES: Choice<Settings['indent']>[] = [
  { value: 2, label: '2 spaces' },
  { value: 4, label: '4 spaces' },
];

const ABOUT_PARAGRAPHS = [
  'Your XML is processed only on this device, and drafts of unsaved changes stay on the device. The app collects no data. It uses the network only to fetch a schema when you run a validation.',
  'Keep backups of your files. The makers of this app accept no responsibility for any loss of data.',
  'This app is not linked to, or endorsed by, the W3C or any other standards body.',
];

function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      <Card
        mode="contained"
        style={[commonStyles.card, styles.card, { backgroundColor: colors.surfaceContainer }]}
      >
        <View style={styles.cardContent}>{children}</View>
      </Card>
    </>
  );
}

function EditorSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { indent, wrap, fontSize } = useAppSelector(state => state.settings);
  const changeSettings = (changes: Partial<Settings>): unknown =>
    dispatch(settingsChanged(changes));
  return (
    <Section title="Editor">
      <View style={styles.setting}>
        <Text variant="bodyLarge">Indent width</Text>
        <ChoiceChips
          label="Indent width"
          choices={INDENT_CHOICES}
          value={indent}
          onChange={value => changeSettings({ indent: value })}
        />
      </View>
      <SwitchRow
        label="Wrap lines"
        value={wrap}
        onChange={value => changeSettings({ wrap: value })}
      />
      <View style={styles.setting}>
        <Text variant="bodyLarge">Font size</Text>
        <View style={commonStyles.row}>
          <IconAction
            label="Smaller font"
            icon="minus"
            disabled={fontSize <= MIN_FONT_SIZE}
            onPress={() => changeSettings({ fontSize: fontSize - 1 })}
          />
          <Text testID="font-size" aria-live="polite" variant="titleMedium">
            {fontSize}
          </Text>
          <IconAction
            label="Larger font"
            icon="plus"
            disabled={fontSize >= MAX_FONT_SIZE}
            onPress={() => changeSettings({ fontSize: fontSize + 1 })}
          />
        </View>
      </View>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { schemaDocuments } = useServices();

  function clearCachedSchemas(): void {
    schemaDocuments.clearFetchedSchemas();
    dispatch(toastShown('Cached schemas cleared.'));
  }

  return (
    <ScreenFrame>
      <TitleBar title="Settings" onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={commonStyles.column}>
        <EditorSettings />
        <Section title="Stored data">
          <ActionButton
            mode="outlined"
            label="Clear recent files"
            onPress={() => dispatch(clearRecentFiles())}
          />
          <ActionButton mode="outlined" label="Clear cached schemas" onPress={clearCachedSchemas} />
        </Section>
        <Section title="About">
          {ABOUT_PARAGRAPHS.map(paragraph => (
            <Text key={paragraph} variant="bodyMedium">
              {paragraph}
            </Text>
          ))}
        </Section>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  cardContent: { padding: SCREEN_MARGIN, gap: 8 },
  setting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
