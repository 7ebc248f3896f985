import {useEffect, useState} from 'react';

/**
 * Returns a function that empties an input after the next render. The native
 * input ignores a command sent before React has rendered its latest change,
 * and autocorrection makes such a change together with Return.
 */
export function useClearInput(inputRef) {
  const [clearCount, setClearCount] = useState(0);
  useEffect(() => {
    if (clearCount > 0) {
      inputRef.current.clear();
    }
  }, [clearCount, inputRef]);
  return () => setClearCount(count => count + 1);
}
