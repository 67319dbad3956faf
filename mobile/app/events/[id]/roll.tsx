import type { ReactElement } from 'react';
import { WithEvent } from '@/components/events/WithEvent';
import { RollScreen } from '@/components/roll/RollScreen';

export default function TakeAttendance(): ReactElement {
  return <WithEvent>{(event) => <RollScreen event={event} />}</WithEvent>;
}
