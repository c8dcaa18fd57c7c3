export { SetupScreen as default } from '@/components/onboarding/SetupScreen';
