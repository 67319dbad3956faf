export { ExportScreen as default } from '@/components/imports/ExportScreen';
