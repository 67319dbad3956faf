/** What a device has learned of the server's time. */
export interface Correction {
  offset: number;
  /** A time that the server has already reached. */
  floor: number;
}

export interface Clock {
  /** The server's time, as well as this device can tell it. */
  now(): number;
  /** The device's own time, uncorrected. */
  deviceNow(): number;
  /** The server's time at its last reply. */
  lastHeard(): number;
  /** Starts timing a request. Call the result with the server's time from the reply. */
  measure(): (serverTime: number) => void;
}

interface ClockParts {
  deviceNow: () => number;
  saved: Correction | null;
  save: (correction: Correction) => void;
}

const SAVE_EVERY_MS = 60_000;

export function createClock({ deviceNow, saved, save }: ClockParts): Clock {
  let { offset, floor } = saved ?? { offset: 0, floor: 0 };
  let savedFloor = floor;
  return {
    // A device's clock that is set back without a signal must not make an edit lose to what it edits.
    now: () => Math.max(deviceNow() + offset, floor),
    deviceNow,
    lastHeard: () => floor,
    measure() {
      const sent = deviceNow();
      return (serverTime) => {
        const received = deviceNow();
        // The server read its clock at some point of the round trip. An offset that allows for that is
        // kept, so that one slow reply cannot drag the clock backwards.
        const wrong = serverTime < sent + offset || serverTime > received + offset;
        if (wrong) offset = serverTime - received;
        floor = serverTime;
        if (!wrong && floor - savedFloor < SAVE_EVERY_MS) return;
        savedFloor = floor;
        save({ offset, floor });
      };
    },
  };
}
