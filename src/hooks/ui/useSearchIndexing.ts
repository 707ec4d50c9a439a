import { useEffect } from 'react';
import type { Search } from '../../domain/search/searchIndex';

/** The sheet that holds a search has opened by then. */
const START_DELAY_MS = 300;

/** Builds the index of `search` one batch at a time, so that the first keystroke need not. */
export function useSearchIndexing(search: Search<unknown> | undefined): void {
  useEffect(() => {
    let timeoutId = setTimeout(indexBatch, START_DELAY_MS);
    function indexBatch(): void {
      if (search && !search.indexNextBatch()) {
        timeoutId = setTimeout(indexBatch, 1);
      }
    }
    return () => clearTimeout(timeoutId);
  }, [search]);
}
