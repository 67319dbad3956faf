import { type Clock, createClock } from '@/services/api/clock';
import { readSecret, writeSecret } from '@/services/device/secrets';

/** The device's clock, corrected by the server's. The correction is kept for launches without a signal. */
export const clock: Clock = createClock({
  deviceNow: () => Date.now(),
  saved: JSON.parse(readSecret('clock') ?? 'null'),
  save(correction) {
    try {
      writeSecret('clock', JSON.stringify(correction));
    } catch {
      // Full storage must not fail the reply that brought the time. The correction holds until the app closes.
    }
  },
});
