export { SchoolsScreen as default } from '@/components/schools/SchoolsScreen';
