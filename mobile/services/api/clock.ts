export interface Clock {
  /** The server's time, as well as this device can tell it. */
  now(): number;
  /** Starts timing a request. Call the result with the server's time from the reply. */
  measure(): (serverTime: number) => void;
}

interface ClockParts {
  deviceNow: () => number;
  offset: number;
  onCorrected: (offset: number) => void;
}

export function createClock({ deviceNow, offset, onCorrected }: ClockParts): Clock {
  return {
    now: () => deviceNow() + offset,
    measure() {
      const sent = deviceNow();
      return (serverTime) => {
        const received = deviceNow();
        // The server read its clock at some point of the round trip. An offset that allows for that is
        // kept, so that one slow reply cannot drag the clock backwards.
        if (serverTime >= sent + offset && serverTime <= received + offset) return;
        offset = serverTime - received;
        onCorrected(offset);
      };
    },
  };
}
