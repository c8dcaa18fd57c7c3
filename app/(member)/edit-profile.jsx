export { EditProfile as default } from '@/components/onboarding/EditProfile';
