export { AgeScreen as default } from '@/components/onboarding/AgeScreen';
