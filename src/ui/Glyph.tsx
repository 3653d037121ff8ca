import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

interface GlyphProps {
  readonly name: string;
  readonly size: number;
  readonly color?: string;
}

/** Draws every icon. Each sits beside a label, so screen readers skip its private-use character. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color}
    />
  );
}
