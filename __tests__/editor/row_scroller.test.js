import {RowScroller} from '../../src/components/editor/RowScroller';
import {waitForNextTask} from '../../test/store';

function buildView(top, height) {
  return {measureInWindow: onMeasure => onMeasure(0, top, 390, height)};
}

/** The viewport spans 100 to 400 in the window, and is scrolled by 500. */
async function getScrollOffsets(rowView) {
  const scrollToOffset = jest.fn();
  const scroller = new RowScroller();
  scroller.listRef.current = {scrollToOffset};
  scroller.viewportRef.current = buildView(100, 300);
  scroller.headerRef.current = buildView(-400, 120);
  scroller.registerRow('row', rowView);
  scroller.setTarget('row');
  await waitForNextTask();
  return scrollToOffset.mock.calls.map(([{offset}]) => offset);
}

test('a row under the keyboard is scrolled to just above it', async () => {
  expect(await getScrollOffsets(buildView(450, 50))).toEqual([600]);
});

test('a row above the viewport is scrolled to its top', async () => {
  expect(await getScrollOffsets(buildView(40, 50))).toEqual([440]);
});

test('a row taller than the viewport shows its end', async () => {
  expect(await getScrollOffsets(buildView(50, 400))).toEqual([550]);
});

test('a visible row is not scrolled', async () => {
  expect(await getScrollOffsets(buildView(200, 50))).toEqual([]);
});
