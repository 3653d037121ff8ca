import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, VirtualizedList } from 'react-native';

/** Scroll views cap their height, so the list holds this many rows and moves over the rest. */
const WINDOW_ROW_COUNT = 20_000;
/** The window moves when the viewport comes this close to one of its ends. */
const EDGE_ROW_COUNT = 500;

interface ScrollWindow {
  readonly listRef: RefObject<VirtualizedList<number> | null>;
  readonly windowStart: number;
  readonly windowRowCount: number;
  /** Puts a row, which may be fractional, at the top of the viewport. */
  readonly scrollToRow: (row: number) => void;
  readonly handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  readonly handleContentSizeChange: () => void;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Maps a scroll view of bounded height onto any number of rows. */
export function useScrollWindow(
  totalCount: number,
  rowHeight: number,
  onTopRowChange: (row: number) => void,
): ScrollWindow {
  const listRef = useRef<VirtualizedList<number>>(null);
  const pendingOffset = useRef<number | null>(null);
  const [jump, setJump] = useState({ windowStart: 0 });
  const maxWindowStart = Math.max(0, totalCount - WINDOW_ROW_COUNT);
  const windowStart = Math.min(jump.windowStart, maxWindowStart);

  // A phone may resize the content only after the first attempt, so both events try.
  const applyPendingOffset = useCallback(() => {
    if (pendingOffset.current !== null)
      listRef.current?.scrollToOffset({ offset: pendingOffset.current, animated: false });
  }, []);
  useLayoutEffect(applyPendingOffset, [applyPendingOffset, jump]);

  function scrollToRow(row: number): void {
    const start = clampNumber(Math.floor(row) - WINDOW_ROW_COUNT / 2, 0, maxWindowStart);
    pendingOffset.current = (row - start) * rowHeight;
    setJump({ windowStart: start });
    onTopRowChange(row);
  }

  function handleScroll({
    nativeEvent: { contentOffset, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (contentSize.height >= (pendingOffset.current ?? 0)) pendingOffset.current = null;
    const rowInWindow = Math.max(0, contentOffset.y / rowHeight);
    const isNearStart = windowStart > 0 && rowInWindow < EDGE_ROW_COUNT;
    const isNearEnd =
      windowStart < maxWindowStart && rowInWindow > WINDOW_ROW_COUNT - EDGE_ROW_COUNT;
    if (isNearStart || isNearEnd) scrollToRow(windowStart + rowInWindow);
    else onTopRowChange(windowStart + rowInWindow);
  }

  return {
    listRef,
    windowStart,
    windowRowCount: Math.min(totalCount, WINDOW_ROW_COUNT),
    scrollToRow,
    handleScroll,
    handleContentSizeChange: applyPendingOffset,
  };
}
