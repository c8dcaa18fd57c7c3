export { PastMatchesScreen as default } from '@/components/settings/PastMatchesScreen';
