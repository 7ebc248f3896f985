function measureView(view) {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({top: y, bottom: y + height}),
    ),
  );
}

/**
 * Keeps one row in view while the keyboard or the row's text changes the
 * layout. KeyboardAwareScrollView cannot do it here: it wraps the scroll view
 * in another view, which would take the reorderable list's gestures.
 */
export class RowScroller {
  listRef = {current: null};
  viewportRef = {current: null};
  headerRef = {current: null};
  rowViewsById = new Map();
  targetId = null;

  /** Returns a function that unregisters the row, as a ref callback may. */
  registerRow(itemId, view) {
    this.rowViewsById.set(itemId, view);
    return () => {
      this.rowViewsById.delete(itemId);
      if (this.targetId === itemId) {
        this.targetId = null;
      }
    };
  }

  isRowMounted(itemId) {
    return this.rowViewsById.has(itemId);
  }

  /** A null `itemId` leaves the scroll position to the user. */
  setTarget(itemId) {
    this.targetId = itemId;
    this.scrollToTarget();
  }

  handleRowLayout(itemId) {
    if (itemId === this.targetId) {
      this.scrollToTarget();
    }
  }

  async scrollToTarget() {
    const rowView = this.rowViewsById.get(this.targetId);
    if (!rowView) {
      return;
    }
    const [row, header, viewport] = await Promise.all(
      [rowView, this.headerRef.current, this.viewportRef.current].map(
        measureView,
      ),
    );
    // Of a row taller than the viewport, this shows the end, where text grows.
    const distance = Math.max(
      row.bottom - viewport.bottom,
      Math.min(0, row.top - viewport.top),
    );
    if (distance !== 0) {
      const offset = viewport.top - header.top + distance;
      this.listRef.current?.scrollToOffset({offset, animated: false});
    }
  }
}
