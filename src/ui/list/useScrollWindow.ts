import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** Scroll views cap their height, so the list holds this many rows and moves over the rest. */
const WINDOW_ROW_COUNT = 20_000;
/** The window moves when the viewport comes this close to one of its ends. */
const EDGE_ROW_COUNT = 500;
/** How long a native scroll view may take to follow a jump. */
const JUMP_DURATION_MS = 500;

interface ScrollWindow {
  readonly listRef: RefObject<ScrollView | null>;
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
  const listRef = useRef<ScrollView>(null);
  const [jump, setJump] = useState({ windowStart: 0, offset: 0 });
  const jumpedAt = useRef(0);
  const maxWindowStart = Math.max(0, totalCount - WINDOW_ROW_COUNT);
  const windowStart = Math.min(jump.windowStart, maxWindowStart);
  const isJumping = (): boolean => Date.now() - jumpedAt.current < JUMP_DURATION_MS;

  useLayoutEffect(() => listRef.current?.scrollTo({ y: jump.offset, animated: false }), [jump]);

  function scrollToRow(row: number): void {
    const start = clampNumber(Math.floor(row) - WINDOW_ROW_COUNT / 2, 0, maxWindowStart);
    jumpedAt.current = Date.now();
    setJump({ windowStart: start, offset: (row - start) * rowHeight });
    onTopRowChange(row);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const rowInWindow = Math.max(0, nativeEvent.contentOffset.y / rowHeight);
    const isNearStart = windowStart > 0 && rowInWindow < EDGE_ROW_COUNT;
    const isNearEnd =
      windowStart < maxWindowStart && rowInWindow > WINDOW_ROW_COUNT - EDGE_ROW_COUNT;
    if (!isNearStart && !isNearEnd) onTopRowChange(windowStart + rowInWindow);
    // A jump never lands near an edge, so such an event during one is from before it.
    else if (!isJumping()) scrollToRow(windowStart + rowInWindow);
  }

  // A phone may grow the content only after it has tried to scroll there.
  function handleContentSizeChange(): void {
    if (isJumping()) setJump({ ...jump });
  }

  return {
    listRef,
    windowStart,
    windowRowCount: Math.min(totalCount, WINDOW_ROW_COUNT),
    scrollToRow,
    handleScroll,
    handleContentSizeChange,
  };
}
