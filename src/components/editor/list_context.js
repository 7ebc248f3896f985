import {createContext, useContext} from 'react';

export const ListContext = createContext(null);

/** Returns the `{listEditor, rowFocus, rowScroller}` of the enclosing list. */
export function useList() {
  return useContext(ListContext);
}
