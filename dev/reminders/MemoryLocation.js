const TOKYO_STATION = {lat: 35.68124, lng: 139.76712};

/** The location service of a phone that stays at `position`. */
export class MemoryLocation {
  permission = 'granted';
  /** What the user answers if the permission is 'undetermined'. */
  promptAnswer = 'granted';
  /** Null when the phone gets no fix. */
  position = TOKYO_STATION;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
  }

  async getCurrentPosition() {
    if (!this.position || !['granted', 'limited'].includes(this.permission)) {
      throw new Error(
        `no position is available; permission is ${this.permission}`,
      );
    }
    return this.position;
  }
}
