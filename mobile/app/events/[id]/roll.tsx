import type { ReactElement } from 'react';
import { RollScreen } from '@/components/roll/RollScreen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useEvent } from '@/hooks/useEvents';
import { useRouteId } from '@/hooks/useRouteId';

export default function TakeAttendance(): ReactElement {
  return <WithRecord query={useEvent(useRouteId())}>{(event) => <RollScreen event={event} />}</WithRecord>;
}
