import type { textingRoutes } from '@ymd/core/contract/texting';
import { recipientsOfGroup, recipientsOfStudents } from '../services/recipients';
import type { Handlers } from './handler';

export const textingHandlers: Handlers<typeof textingRoutes> = {
  'recipients.ofGroup': ({ store, params, query }) => recipientsOfGroup(store, params.id, query.audience),
  'recipients.ofStudents': ({ store, query, body }) =>
    recipientsOfStudents(store, body.studentIds, body.audience ?? query.audience),
};
