import { memo } from 'react';
import { GroupsScreen } from '@/components/groups/GroupsScreen';

export default memo(GroupsScreen);
