import {EditorField} from '../../src/components/keyboard/EditorField';
import {StickController} from '../../src/components/keyboard/StickController';
import {FULL_TILT_DISTANCE} from '../../src/domain/stick_tilt';

const SLIGHT_TILT = 12;
const HALF_TILT = 28;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createStick(text = '0123456789'.repeat(20), caretIndex = 0) {
  const field = new EditorField(text);
  field.select(caretIndex, caretIndex);
  const stick = new StickController({
    activateField: () => field,
    onSelectingChange() {},
  });
  return {field, stick};
}

function tapStick(stick) {
  stick.startTouch();
  stick.endTouch();
}

function tiltStick(stick, {x = 0, y = 0, durationMs = 0}) {
  stick.startTouch();
  stick.moveTouch(x, y);
  jest.advanceTimersByTime(durationMs);
  stick.endTouch();
}

test('a nudge moves the caret by one grapheme', () => {
  const {field, stick} = createStick();

  tiltStick(stick, {x: SLIGHT_TILT, durationMs: 150});

  expect(field.selection).toEqual({start: 1, end: 1});
});

test('more tilt moves the caret faster', () => {
  const distances = [SLIGHT_TILT, HALF_TILT, FULL_TILT_DISTANCE].map(x => {
    const {field, stick} = createStick();
    tiltStick(stick, {x, durationMs: 1000});
    return field.caretIndex;
  });

  expect(distances).toEqual([4, 9, 29]);
});

test('the caret stops when the stick is released', () => {
  const {field, stick} = createStick();

  tiltStick(stick, {x: FULL_TILT_DISTANCE});
  jest.advanceTimersByTime(1000);

  expect(field.caretIndex).toBe(1);
});

test('the caret turns back at once after resting at the end', () => {
  const {field, stick} = createStick('abc');
  stick.startTouch();
  stick.moveTouch(FULL_TILT_DISTANCE, 0);
  jest.advanceTimersByTime(1000);

  stick.moveTouch(-SLIGHT_TILT, 0);
  jest.advanceTimersByTime(400);

  expect(field.caretIndex).toBe(2);
});

test('tilting down keeps the column across a short line', () => {
  const {field, stick} = createStick('first\n\nthird', 3);

  tiltStick(stick, {y: SLIGHT_TILT, durationMs: 400});

  expect(field.caretIndex).toBe(10);
});

test('after a double tap, the tilt sets how much is selected', () => {
  const {field, stick} = createStick();
  tapStick(stick);
  tapStick(stick);
  jest.advanceTimersByTime(2000);

  tiltStick(stick, {x: HALF_TILT, durationMs: 1000});

  expect(field.selectedText).toBe('01234');
});

test('easing the tilt shrinks the selection', () => {
  const {field, stick} = createStick('0123456789', 10);
  tapStick(stick);
  stick.startTouch();

  stick.moveTouch(-HALF_TILT, 0);
  stick.moveTouch(-SLIGHT_TILT, 0);

  expect(field.selectedText).toBe('9');
});

test('a selection keeps growing at full tilt', () => {
  const {field, stick} = createStick();
  tapStick(stick);

  tiltStick(stick, {x: FULL_TILT_DISTANCE, durationMs: 10_000});

  expect(field.selectedText).toBe(field.text);
});

test('a backward selection keeps its anchor when the input reports it', () => {
  const {field, stick} = createStick('0123456789', 10);
  tapStick(stick);
  stick.startTouch();
  stick.moveTouch(-SLIGHT_TILT, 0);

  field.recordSelection({start: 9, end: 10});
  stick.moveTouch(-HALF_TILT, 0);

  expect(field.selectedText).toBe('56789');
});

test('two slow taps do not start selecting', () => {
  const {field, stick} = createStick();
  tapStick(stick);
  jest.advanceTimersByTime(1000);

  tiltStick(stick, {x: HALF_TILT});

  expect(field.selection).toEqual({start: 1, end: 1});
});

test('the tilt after a selection moves the caret again', () => {
  const {field, stick} = createStick();
  tapStick(stick);
  tiltStick(stick, {x: HALF_TILT});

  tiltStick(stick, {x: SLIGHT_TILT});

  expect(field.selection).toEqual({start: 6, end: 6});
});
