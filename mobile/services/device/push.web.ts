import type { PushGateway } from './push';

/** A page cannot schedule a notification for a time when it is closed. */
export const push: PushGateway = {
  register: async () => null,
  schedule: () => undefined,
  onOpen: () => () => undefined,
  permission: async () => 'unsupported',
  clear: async () => undefined,
};
