export { NewGroupScreen as default } from '@/components/groups/editor/NewGroupScreen';
