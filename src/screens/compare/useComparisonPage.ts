import { useEffect, useMemo, useState } from 'react';
import type { PageClient } from '../../bridge/pageConnection';
import { createRpcEndpoint, type RpcEndpoint } from '../../bridge/rpc';
import type { CompareApi, ComparisonPosition } from '../../compare/protocol';
import type { Comparison } from '../../store/feedback/feedbackSlice';
import { useRunCommand, useServices } from '../../store/hooks';
import { useAsyncResult } from '../../ui/useAsyncResult';
import { useEditorOptions } from '../source/useEditorOptions';

interface ComparisonPage {
  readonly client: PageClient;
  /** Undefined while the texts are being compared. */
  readonly position: ComparisonPosition | undefined;
  /** True if the texts on show have not been brought to one layout. */
  readonly isAsWritten: boolean;
  readonly moveToChange: (direction: 1 | -1) => void;
}

/** Fills the comparison page, again whenever it restarts. */
export function useComparisonPage(
  comparison: Comparison,
  ignoresFormatting: boolean,
): ComparisonPage {
  const run = useRunCommand();
  const { engine } = useServices();
  const options = useEditorOptions();
  const [page, setPage] = useState<RpcEndpoint<CompareApi> | null>(null);
  const [position, setPosition] = useState<ComparisonPosition>();
  const [client] = useState<PageClient>({
    connectPage(channel) {
      const endpoint = createRpcEndpoint<CompareApi>({}, channel.postMessage);
      setPage(endpoint);
      return endpoint;
    },
  });

  useEffect(() => page?.notify.setOptions({ ...options, wrap: true }), [options, page]);

  const showComparison = useMemo(
    () =>
      page &&
      (async () => {
        const texts = [comparison.original.toString(), comparison.current.toString()];
        const layouts = ignoresFormatting
          ? await Promise.all(texts.map(text => engine.call.normalizeLayout(text)))
          : [];
        const normalized = layouts.filter(text => text !== null);
        const isAsWritten = normalized.length < texts.length;
        const [original, current] = isAsWritten ? texts : normalized;
        setPosition(await page.call.showComparison(original, current));
        return isAsWritten;
      }),
    [comparison, engine, ignoresFormatting, page],
  );
  const { value: isAsWritten, isCurrent } = useAsyncResult(showComparison);

  return {
    client,
    position: isCurrent ? position : undefined,
    isAsWritten: isCurrent && isAsWritten === true,
    moveToChange: direction =>
      run(async () => setPosition(await page?.call.moveToChange(direction))),
  };
}
