import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isHttpUrl } from '../../engine/schemas/schemaLocations';
import type { SchemaChoice } from '../../storage/recentsStorage';
import { useAppDispatch, useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { applyRemedy, runValidation } from '../../store/validation/validationCommands';
import { schemaChoiceChanged, targetChanged } from '../../store/validation/validationSlice';
import { ActionButton } from '../../ui/ActionButton';
import { ActionChip } from '../../ui/ActionChip';
import { Caption } from '../../ui/Caption';
import { type Choice, ChoiceChips } from '../../ui/ChoiceChips';
import { CodeInput } from '../../ui/CodeInput';
import { commonStyles } from '../../ui/commonStyles';
import { useAsyncResult } from '../../ui/useAsyncResult';
import { PickedFiles } from './PickedFiles';

const MAX_LISTED_HINTS = 8;

const SOURCES: Choice<SchemaChoice['source']>[] = [
  { value: 'none', label: 'None' },
  { value: 'file', label: 'XSD file' },
  { value: 'url', label: 'URL' },
  { value: 'hint', label: 'Hint' },
  { value: 'sample', label: 'Sample schema' },
];

function HintList(): ReactElement | null {
  const { engine } = useServices();
  const { value: hints } = useAsyncResult(
    useCallback(() => engine.call.listSchemaHints(), [engine]),
  );
  if (!hints) return null;
  if (hints.length === 0) {
    return (
      <Caption>
        This document has no schemaLocation or noNamespaceSchemaLocation hint. Choose a file or a
        URL.
      </Caption>
    );
  }
  return (
    <Caption isSmall style={commonStyles.code}>
      {hints.slice(0, MAX_LISTED_HINTS).join('\n')}
    </Caption>
  );
}

/** Where the schema comes from, and the Run button. */
export function SchemaChooser(): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const { source, files, url } = useAppSelector(state => state.validation.choice);
  const target = useAppSelector(state => state.validation.target);
  const isSample = useAppSelector(state => state.document.sampleId !== null);
  const [hasTriedToRun, setHasTriedToRun] = useState(false);
  const urlError =
    source === 'url' && !isHttpUrl(url.trim())
      ? 'Enter an address that starts with https:// or http://.'
      : null;

  function handleRun(): void {
    Keyboard.dismiss();
    setHasTriedToRun(true);
    if (source === 'file' && files.length === 0) run(applyRemedy({ kind: 'pickFile' }));
    else if (urlError === null) run(runValidation());
  }

  return (
    <View style={commonStyles.stack}>
      <View>
        <Text role="heading" variant="titleMedium">
          Schema
        </Text>
        <ChoiceChips
          label="Schema source"
          choices={SOURCES.filter(({ value }) => value !== 'sample' || isSample)}
          value={source}
          onChange={value => {
            setHasTriedToRun(false);
            dispatch(schemaChoiceChanged({ source: value }));
          }}
        />
        {source === 'url' && (
          <CodeInput
            label="Schema URL"
            inputMode="url"
            value={url}
            error={hasTriedToRun ? urlError : null}
            onChangeText={text => dispatch(schemaChoiceChanged({ url: text }))}
            onSubmitEditing={handleRun}
          />
        )}
        {source === 'hint' && <HintList />}
        {source !== 'none' && source !== 'sample' && (
          <PickedFiles files={files} canPick={source === 'file'} />
        )}
        {target && (
          <View style={commonStyles.row}>
            <ActionChip
              tone="warning"
              icon="close"
              label={`Only <${target.name}>`}
              accessibilityLabel={`Only <${target.name}>. Check the whole document`}
              onPress={() => dispatch(targetChanged(null))}
            />
          </View>
        )}
      </View>
      <ActionButton mode="contained" icon="play" label="Run" onPress={handleRun} />
    </View>
  );
}
