export { TravelScreen as default } from '@/components/travel/TravelScreen';
