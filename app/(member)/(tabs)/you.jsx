export { YouScreen as default } from '@/components/settings/YouScreen';
