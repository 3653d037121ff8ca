import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import type { Action } from './IconAction';

interface ActionMenuProps {
  readonly actions: readonly Action[];
  readonly renderAnchor: (openMenu: () => void) => ReactElement;
}

export function ActionMenu({ actions, renderAnchor }: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      {renderAnchor(() => setIsOpen(true))}
      {/* A closed Menu takes the keyboard focus when it mounts, so it exists only while open. */}
      {isOpen && (
        <View style={styles.anchor}>
          <Menu
            visible
            statusBarHeight={0}
            onDismiss={() => setIsOpen(false)}
            anchor={<View style={styles.anchorPoint} />}
          >
            <View role="menu">
              {actions.map(({ label, icon, disabled, onPress }) => (
                <Menu.Item
                  key={label}
                  title={label}
                  accessibilityLabel={label}
                  leadingIcon={icon}
                  disabled={disabled}
                  onPress={() => {
                    setIsOpen(false);
                    onPress();
                  }}
                />
              ))}
            </View>
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: 0, bottom: 0 },
  anchorPoint: { width: 1, height: 1 },
});
