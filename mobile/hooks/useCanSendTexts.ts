import { useEffect, useState } from 'react';
import { canSendTexts } from '@/services/device/sms';

/** Whether this device has SMS. It is taken to until it answers, so that phones show no flash of a warning. */
export function useCanSendTexts(): boolean {
  const [able, setAble] = useState(true);
  useEffect(() => void canSendTexts().then(setAble), []);
  return able;
}
