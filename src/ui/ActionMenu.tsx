import { type ReactElement, useState } from 'react';
import { Menu } from 'react-native-paper';
import type { Action } from './IconAction';

interface ActionMenuProps {
  readonly actions: readonly Action[];
  readonly renderAnchor: (openMenu: () => void) => ReactElement;
}

export function ActionMenu({ actions, renderAnchor }: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchor={renderAnchor(() => setIsOpen(true))}
    >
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
    </Menu>
  );
}
