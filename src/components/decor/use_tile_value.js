import {compareShallow, computed} from 'mobx';
import {useMemo} from 'react';

/**
 * Returns `getValue(session, tile)` in an observer, which then renders only if
 * that value changes, and not whenever anything moves elsewhere in the garden.
 */
export function useTileValue(getValue, session, tile) {
  return useMemo(
    () => computed(() => getValue(session, tile), {equals: compareShallow}),
    [getValue, session, tile],
  ).get();
}
