export { UnderageScreen as default } from '@/components/onboarding/UnderageScreen';
