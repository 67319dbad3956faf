import { Refusal } from '@ymd/core/contract/refusal';
import { t } from 'i18next';

/** Nothing came back, or what came back was not from our server, such as a Wi-Fi portal's page. */
export class Unreachable extends Error {
  constructor() {
    super(t('sync.errors.unreachable'));
  }
}

/** Whether the server read the request and said no, so that sending it again would change nothing. */
export function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);
}
