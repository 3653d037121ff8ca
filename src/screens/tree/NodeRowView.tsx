import { memo, type ReactElement } from 'react';
import {
  Pressable,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from 'react-native';
import { areAnchorsEqual } from '../../engine/nodeAnchor';
import type { NodeRow } from '../../engine/tree/treeRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRow } from '../../store/tree/treeCommands';
import type { MarkedRow } from '../../store/tree/treeRows';
import { nodeToggled } from '../../store/tree/treeSlice';
import { openSheet } from '../../store/view/viewCommands';
import type { SheetName } from '../../store/view/viewSlice';
import { commonStyles } from '../../ui/commonStyles';
import { Glyph } from '../../ui/Glyph';
import { MAX_BAR_FONT_SCALE, MONOSPACE_FONT, TOUCH_TARGET, useAppTheme } from '../../ui/theme';
import { TONE_ICONS } from '../../ui/tones';
import { formatCount } from '../../xml/quantities';
import { formatNodeTitle, NODE_KINDS } from './nodeKinds';
import { RowIndent } from './RowIndent';

function describeRow({ tellingAttribute, preview, depth, severity, ...row }: MarkedRow): string {
  const attribute = tellingAttribute && `${tellingAttribute.name} ${tellingAttribute.value}`;
  return [
    formatNodeTitle(row),
    attribute,
    preview,
    `level ${depth + 1}`,
    severity && `has ${severity}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function RowText({
  row: { kind, name, preview, tellingAttribute },
}: {
  readonly row: NodeRow;
}): ReactElement {
  const { editor: syntax, colors } = useAppTheme();
  const color = syntax[NODE_KINDS[kind].color];
  if (name === '')
    return (
      <Text numberOfLines={2} style={[styles.leaf, { color }]}>
        {preview}
      </Text>
    );
  const attribute = tellingAttribute && (
    <Text style={[styles.attribute, { color: syntax.attributeName }]}>
      {`${tellingAttribute.name}=`}
      <Text style={{ color: syntax.attributeValue }}>{`"${tellingAttribute.value}"`}</Text>
    </Text>
  );
  // The attribute gets the second line to itself unless the text needs it.
  const secondLine = preview || attribute;
  return (
    <View style={commonStyles.fill}>
      <Text numberOfLines={1} style={[styles.name, { color }]}>
        {name} {preview !== '' && attribute}
      </Text>
      {secondLine && (
        <Text numberOfLines={1} style={[styles.preview, { color: colors.onSurface }]}>
          {secondLine}
        </Text>
      )}
    </View>
  );
}

/** Built from React Native's own components, which cost much less per row than Paper's. */
export const NodeRowView = memo(function NodeRowView({
  row,
}: {
  readonly row: MarkedRow;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, editor: syntax } = useAppTheme();
  const isSelected = useAppSelector(state => areAnchorsEqual(state.tree.selectedNode, row.anchor));
  const { kind, isExpanded, attributeCount, namespaceCount, severity } = row;
  const title = formatNodeTitle(row);
  const chevron = isExpanded ? 'chevron-down' : 'chevron-right';
  const withPressedColor =
    (style: ViewStyle) =>
    ({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> => [
      style,
      pressed && { backgroundColor: colors.surfaceVariant },
    ];

  function showSheet(sheet: SheetName): void {
    dispatch(selectRow(row));
    dispatch(openSheet(sheet));
  }

  function handlePress(): void {
    dispatch(selectRow(row));
    if (isExpanded !== null) dispatch(nodeToggled(row.anchor));
  }

  return (
    <View
      testID={isSelected ? 'selected-tree-row' : undefined}
      style={[styles.row, isSelected && { backgroundColor: syntax.selection }]}
    >
      <Pressable
        testID="tree-row"
        role="button"
        aria-label={describeRow(row) + (isSelected ? ', selected' : '')}
        aria-expanded={isExpanded ?? undefined}
        onPress={handlePress}
        onLongPress={() => showSheet('nodeMenu')}
        style={withPressedColor(styles.main)}
      >
        <RowIndent depth={row.depth} />
        <Glyph
          name={isExpanded === null ? NODE_KINDS[kind].icon : chevron}
          size={20}
          color={colors.onSurfaceVariant}
        />
        <RowText row={row} />
        {severity && <Glyph name={TONE_ICONS[severity]} size={20} color={syntax[severity]} />}
      </Pressable>
      {attributeCount + namespaceCount > 0 && (
        <Pressable
          role="button"
          aria-label={`${attributeCount > 0 ? formatCount(attributeCount, 'attribute') : 'Namespaces'} of ${title}`}
          onPress={() => showSheet('attributes')}
          style={withPressedColor(styles.button)}
        >
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[
              styles.chip,
              { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceContainer },
            ]}
          >
            {attributeCount > 0 ? `@${attributeCount}` : 'ns'}
          </Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={`Menu for ${title}`}
        onPress={() => showSheet('nodeMenu')}
        style={withPressedColor(styles.button)}
      >
        <Glyph name="dots-vertical" size={20} color={colors.outline} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  button: { minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  name: { fontFamily: MONOSPACE_FONT, fontSize: 14, lineHeight: 19, fontWeight: '600' },
  attribute: { fontSize: 12, fontWeight: '400' },
  preview: { fontFamily: MONOSPACE_FONT, fontSize: 12, lineHeight: 17 },
  leaf: { flex: 1, fontFamily: MONOSPACE_FONT, fontSize: 12, lineHeight: 17 },
  chip: {
    fontSize: 12,
    lineHeight: 24,
    fontWeight: '500',
    paddingHorizontal: 8,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
