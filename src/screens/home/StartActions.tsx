import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SAMPLES } from '../../samples';
import { createDocument, openSample } from '../../store/files/newDocument';
import { pickAndOpenFile } from '../../store/files/openFile';
import { useRunCommand } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { ActionMenu } from '../../ui/ActionMenu';
import { commonStyles } from '../../ui/commonStyles';

export function StartActions(): ReactElement {
  const run = useRunCommand();
  const sampleActions = SAMPLES.map(sample => ({
    label: sample.title,
    icon: 'file-code-outline',
    onPress: () => run(openSample(sample)),
  }));
  return (
    <>
      <View style={commonStyles.buttonRow}>
        <ActionButton
          mode="contained"
          icon="folder-open-outline"
          label="Open file"
          style={styles.wide}
          onPress={() => run(pickAndOpenFile('xml'))}
        />
        <ActionButton
          mode="outlined"
          label="All files"
          onPress={() => run(pickAndOpenFile('all'))}
        />
      </View>
      <View style={commonStyles.buttonRow}>
        <ActionButton
          mode="contained-tonal"
          icon="plus"
          label="New document"
          style={styles.wide}
          onPress={() => run(createDocument())}
        />
        <View style={styles.wide}>
          <ActionMenu
            actions={sampleActions}
            renderAnchor={openMenu => (
              <ActionButton
                mode="contained-tonal"
                icon="school-outline"
                label="Load sample"
                onPress={openMenu}
              />
            )}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
