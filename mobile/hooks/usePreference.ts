import { useCallback, useMemo } from 'react';
import { attempt } from '@/stores/attempt';
import { account } from '@/stores/session';
import { useValueChanges, writeValue } from '@/stores/values';

/**
 * Like `useState`, but kept for this account across launches and shared by every hook with the same key.
 * When the device cannot store a new value, the person is told and the old one stays.
 */
export function usePreference<Value>(
  key: string,
  fallback: Value,
): [Value, (value: Value | undefined) => void] {
  const text = useValueChanges(() => account().values.get(key));
  const stored = useMemo(() => (text === undefined ? undefined : (JSON.parse(text) as Value)), [text]);
  const set = useCallback((value: Value | undefined) => void attempt(() => writeValue(key, value)), [key]);
  return [stored === undefined ? fallback : stored, set];
}
