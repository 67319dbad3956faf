import { memo } from 'react';
import { StatsScreen } from '@/components/trends/StatsScreen';

export default memo(StatsScreen);
