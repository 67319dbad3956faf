export { FollowUpScreen as default } from '@/components/groups/FollowUpScreen';
