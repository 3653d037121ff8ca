import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHILD_PAGE_SIZE } from '../../engine/tree/treeExpansion';
import type { ShowMoreRow } from '../../engine/tree/treeRow';
import { useAppDispatch } from '../../store/hooks';
import { childLimitRaised } from '../../store/tree/treeSlice';
import { ActionButton } from '../../ui/ActionButton';
import { commonStyles } from '../../ui/commonStyles';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { formatNumber } from '../../xml/quantities';
import { RowIndent } from './RowIndent';

export function ShowMoreRowView({ row }: { readonly row: ShowMoreRow }): ReactElement {
  const dispatch = useAppDispatch();
  const raiseLimit = (limit: number): unknown =>
    dispatch(childLimitRaised({ ...row.anchor, limit }));
  return (
    <View style={[commonStyles.fill, commonStyles.row]}>
      <RowIndent depth={row.depth} />
      <ScrollingRow>
        <ActionButton
          label="Show more"
          onPress={() => raiseLimit(row.shownCount + CHILD_PAGE_SIZE)}
        />
        <ActionButton
          label={`Show all ${formatNumber(row.childCount)}`}
          onPress={() => raiseLimit(Number.MAX_SAFE_INTEGER)}
        />
      </ScrollingRow>
    </View>
  );
}
