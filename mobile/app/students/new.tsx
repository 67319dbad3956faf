export { StudentForm as default } from '@/components/students/StudentForm';
