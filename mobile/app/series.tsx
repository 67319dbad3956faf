export { SeriesScreen as default } from '@/components/events/SeriesScreen';
