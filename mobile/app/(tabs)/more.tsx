import { memo } from 'react';
import { MoreScreen } from '@/components/home/MoreScreen';

export default memo(MoreScreen);
