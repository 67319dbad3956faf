export { StatsScreen as default } from '@/components/trends/StatsScreen';
