import {computed} from 'mobx';
import {useState} from 'react';

/**
 * Returns `getValue()`, and re-renders the calling observer only when that
 * result changes. `getValue` is read once, at mount.
 */
export function useComputed(getValue) {
  const [value] = useState(() => computed(getValue));
  return value.get();
}
