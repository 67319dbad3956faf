import { type Clock, createClock } from '@/services/api/clock';
import { readSecret, writeSecret } from '@/services/device/secrets';

const OFFSET_KEY = 'clockOffset';

/** The device's clock, corrected by the server's. The correction is kept for launches without a signal. */
export const clock: Clock = createClock({
  deviceNow: () => Date.now(),
  offset: Number(readSecret(OFFSET_KEY)),
  onCorrected(offset) {
    try {
      writeSecret(OFFSET_KEY, String(offset));
    } catch {
      // Full storage must not fail the reply that brought the time. The correction holds until the app closes.
    }
  },
});
