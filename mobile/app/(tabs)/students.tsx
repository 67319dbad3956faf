export { StudentsScreen as default } from '@/components/students/StudentsScreen';
