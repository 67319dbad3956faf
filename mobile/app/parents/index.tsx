export { ParentsScreen as default } from '@/components/parents/ParentsScreen';
