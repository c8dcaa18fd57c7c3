export { BlockedScreen as default } from '@/components/settings/BlockedScreen';
