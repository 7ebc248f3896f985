import {
  getSelectedStepCount,
  getStepIntervalMs,
  getTilt,
} from '../../domain/stick_tilt';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Turns touches on the cursor stick into moves of a field's caret. A double tap
 * starts selecting, whether its second touch tilts or a later one does.
 */
export class StickController {
  isSelecting = false;
  lastTapTime = -Infinity;
  stepTimer = null;
  touch = null;

  constructor({activateField, onSelectingChange}) {
    this.activateField = activateField;
    this.onSelectingChange = onSelectingChange;
  }

  startTouch() {
    const isSecondTap = Date.now() - this.lastTapTime <= DOUBLE_TAP_TIMEOUT_MS;
    if (isSecondTap) {
      this.setSelecting(true);
    }
    const field = this.activateField();
    this.touch = {
      field,
      isSecondTap,
      hasTilted: false,
      tilt: null,
      // Steps count from one origin, so a short line does not lose the column.
      originIndex: field.caretIndex,
      stepCount: 0,
      lastStepTime: -Infinity,
    };
  }

  moveTouch(offsetX, offsetY) {
    const {touch} = this;
    const tilt = getTilt(offsetX, offsetY);
    if (touch.tilt && touch.tilt.axis !== tilt?.axis) {
      this.moveOrigin();
    }
    touch.tilt = tilt;
    touch.hasTilted ||= tilt !== null;
    if (this.isSelecting) {
      this.updateCaret();
    }
    this.scheduleStep();
  }

  endTouch() {
    // A gesture that is cancelled before it begins is still finalized.
    if (!this.touch) {
      return;
    }
    const {hasTilted, isSecondTap} = this.touch;
    const isFirstTap = !hasTilted && !isSecondTap;
    if (isFirstTap || hasTilted) {
      this.setSelecting(false);
    }
    this.lastTapTime = isFirstTap ? Date.now() : -Infinity;
    this.cancelStep();
    this.touch = null;
  }

  cancelStep() {
    clearTimeout(this.stepTimer);
  }

  setSelecting(isSelecting) {
    this.isSelecting = isSelecting;
    this.onSelectingChange(isSelecting);
  }

  /** Moves the origin to where the steps so far lead. */
  moveOrigin() {
    const {field, originIndex, tilt, stepCount} = this.touch;
    this.touch.originIndex = field.findIndex(originIndex, tilt.axis, stepCount);
    this.touch.stepCount = 0;
  }

  /** A selection follows the tilt, and grows by itself only at full tilt. */
  scheduleStep() {
    this.cancelStep();
    const {tilt, lastStepTime} = this.touch;
    if (!tilt || (this.isSelecting && tilt.amount < 1)) {
      return;
    }
    const delayMs = lastStepTime + getStepIntervalMs(tilt) - Date.now();
    if (delayMs > 0) {
      this.stepTimer = setTimeout(() => this.runStep(), delayMs);
    } else {
      this.runStep();
    }
  }

  runStep() {
    const {field, tilt} = this.touch;
    const limitIndex = tilt.direction < 0 ? 0 : field.text.length;
    if (field.caretIndex !== limitIndex) {
      this.touch.stepCount += tilt.direction;
    }
    this.touch.lastStepTime = Date.now();
    this.updateCaret();
    this.scheduleStep();
  }

  updateCaret() {
    const {isSelecting} = this;
    const {field, originIndex, tilt, stepCount} = this.touch;
    const tiltStepCount = tilt && isSelecting ? getSelectedStepCount(tilt) : 0;
    const index = tilt
      ? field.findIndex(originIndex, tilt.axis, stepCount + tiltStepCount)
      : originIndex;
    field.moveCaret(index, {isSelecting});
  }
}
