import {
  type ReactElement,
  memo,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { RowPage } from '../../engine/rowPage';
import { ActionButton } from '../ActionButton';
import { commonStyles } from '../commonStyles';
import { EmptyState } from '../EmptyState';
import { useAsyncResult } from '../useAsyncResult';
import { FastScroller } from './FastScroller';
import { clampNumber, useScrollWindow } from './useScrollWindow';

/** Rows are loaded from one block before the viewport's to two blocks after it. */
const BLOCK_ROW_COUNT = 40;
const OVERSCAN_ROW_COUNT = 12;
const MIN_FAST_SCROLL_ROW_COUNT = 300;

export type RowLoader<Row> = (firstRow: number, rowCount: number) => Promise<RowPage<Row>>;

interface PagedListProps<Row> {
  readonly testID: string;
  readonly rowHeight: number;
  /** Memoized. A new one reloads the rows; null keeps the old ones showing. */
  readonly loadRows: RowLoader<Row> | null;
  /** Memoized. */
  readonly renderRow: (row: Row) => ReactElement;
  /** Each new object scrolls once to its row, after `loadRows` has answered. */
  readonly scrollRequest?: { readonly rowIndex: number } | null;
  /** Wraps the rows, for example in a horizontal scroll view. */
  readonly renderContainer?: (list: ReactElement) => ReactElement;
}

interface RowSlotProps<Row> extends Pick<PagedListProps<Row>, 'renderRow'> {
  readonly row: Row;
  readonly top: number;
  readonly height: number;
}

function PositionedRow<Row>({ row, renderRow, top, height }: RowSlotProps<Row>): ReactElement {
  return <View style={[styles.slot, { top, height }]}>{renderRow(row)}</View>;
}

// `memo` drops the type parameter.
const RowSlot = memo(PositionedRow) as typeof PositionedRow;

/** A list of equally tall rows that stay in the engine. Only those near the viewport are loaded. */
export function PagedList<Row>(props: PagedListProps<Row>): ReactElement {
  const { testID, rowHeight, loadRows, renderRow, scrollRequest, renderContainer } = props;
  const [topRow, setTopRow] = useState(0);
  const [height, setHeight] = useState(0);
  const firstRow = Math.max(0, Math.floor(topRow / BLOCK_ROW_COUNT) - 1) * BLOCK_ROW_COUNT;
  const loadPage = useMemo(
    () =>
      loadRows &&
      (async () => ({ ...(await loadRows(firstRow, 4 * BLOCK_ROW_COUNT)), firstRow, loadRows })),
    [loadRows, firstRow],
  );
  const { value: page, hasFailed, retry } = useAsyncResult(loadPage);
  // The rows outside the viewport are drawn from this, after the visible ones have been painted.
  const deferredPage = useDeferredValue(page);
  const totalCount = page?.totalCount ?? 0;
  const isCurrent = page?.loadRows === loadRows;
  const maxTopRow = Math.max(0, totalCount - height / rowHeight);
  const {
    listRef,
    windowStart,
    windowRowCount,
    scrollToRow,
    handleScroll,
    handleContentSizeChange,
  } = useScrollWindow(totalCount, rowHeight, row => setTopRow(Math.ceil(row)));

  const handledRequest = useRef(scrollRequest);
  const revealRow = useEffectEvent((rowIndex: number) => {
    const visibleRowCount = height / rowHeight;
    const isVisible =
      topRow <= maxTopRow + 1 && rowIndex >= topRow && rowIndex < topRow + visibleRowCount - 2;
    if (!isVisible) scrollToRow(clampNumber(rowIndex - visibleRowCount / 3, 0, maxTopRow));
  });
  useEffect(() => {
    if (!isCurrent || !scrollRequest || handledRequest.current === scrollRequest) return;
    handledRequest.current = scrollRequest;
    revealRow(scrollRequest.rowIndex);
  }, [isCurrent, scrollRequest]);

  if (hasFailed) {
    return (
      <EmptyState icon="alert-outline" message="These rows could not be loaded.">
        <ActionButton mode="contained-tonal" label="Try again" onPress={retry} />
      </EmptyState>
    );
  }

  const slots: ReactElement[] = [];
  const endRow = Math.min(
    topRow + height / rowHeight + OVERSCAN_ROW_COUNT,
    windowStart + windowRowCount,
  );
  for (let index = Math.max(windowStart, topRow - OVERSCAN_ROW_COUNT); index < endRow; index++) {
    const isVisible = index >= topRow - 1 && index < topRow + height / rowHeight;
    const source = isVisible ? page : deferredPage;
    const row = source?.rows[index - source.firstRow];
    if (row === undefined) continue;
    slots.push(
      <RowSlot
        key={index}
        row={row}
        renderRow={renderRow}
        top={(index - windowStart) * rowHeight}
        height={rowHeight}
      />,
    );
  }

  const list = (
    <ScrollView
      ref={listRef}
      testID={testID}
      style={commonStyles.fill}
      contentContainerStyle={{ height: windowRowCount * rowHeight }}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
      // A list on a covered screen can report no height.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
      }
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
    >
      {slots}
    </ScrollView>
  );
  return (
    // Rows of an older version hold offsets that no longer apply, so they take no taps.
    <View style={[commonStyles.fill, !isCurrent && commonStyles.untouchable]}>
      {renderContainer ? renderContainer(list) : list}
      {totalCount >= MIN_FAST_SCROLL_ROW_COUNT && (
        <FastScroller
          position={Math.min(1, topRow / maxTopRow)}
          trackHeight={height}
          onChange={position => scrollToRow(position * maxTopRow)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', left: 0, right: 0 } });
