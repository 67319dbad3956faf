import { memo } from 'react';
import { EventsScreen } from '@/components/events/EventsScreen';

export default memo(EventsScreen);
