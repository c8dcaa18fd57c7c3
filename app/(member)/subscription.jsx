export { TiersScreen as default } from '@/components/subscription/TiersScreen';
