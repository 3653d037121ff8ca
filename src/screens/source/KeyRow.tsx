import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import type { EditorCommand } from '../../editor/protocol';
import { useServices } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET, useAppTheme } from '../../ui/theme';

const CHARACTER_KEYS = ['<', '>', '/', '=', '"', '&'];

const COMMAND_KEYS: readonly { command: EditorCommand; label: string; icon: string }[] = [
  { command: 'cursorLeft', label: 'Cursor left', icon: 'arrow-left' },
  { command: 'cursorRight', label: 'Cursor right', icon: 'arrow-right' },
  { command: 'cursorUp', label: 'Cursor up', icon: 'arrow-up' },
  { command: 'cursorDown', label: 'Cursor down', icon: 'arrow-down' },
  { command: 'indent', label: 'Tab', icon: 'keyboard-tab' },
  { command: 'toggleComment', label: 'Comment out', icon: 'comment-text-outline' },
];

interface KeyProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

function Key({ label, onPress, children }: KeyProps): ReactElement {
  const { editor } = useServices();
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={() => {
        onPress();
        editor.setFocus(true);
      }}
      style={[
        styles.key,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.background },
      ]}
    >
      {children}
    </TouchableRipple>
  );
}

/** The keys that a phone's keyboard hides or lacks. */
export function KeyRow({ hasHideKey }: { readonly hasHideKey: boolean }): ReactElement {
  const { editor } = useServices();
  return (
    <ScrollingRow contentContainerStyle={commonStyles.row}>
      {CHARACTER_KEYS.map(character => (
        <Key
          key={character}
          label={`Type ${character}`}
          onPress={() => editor.page?.typeText(character)}
        >
          <Text
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={commonStyles.code}
          >
            {character}
          </Text>
        </Key>
      ))}
      {COMMAND_KEYS.map(({ command, label, icon }) => (
        <Key key={command} label={label} onPress={() => editor.page?.runCommand(command)}>
          <Icon source={icon} size={20} />
        </Key>
      ))}
      {hasHideKey && (
        <IconAction
          label="Hide keyboard"
          icon="keyboard-close-outline"
          onPress={() => editor.setFocus(false)}
        />
      )}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  key: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 11,
  },
});
