import { memo } from 'react';
import { StudentsScreen } from '@/components/students/StudentsScreen';

export default memo(StudentsScreen);
