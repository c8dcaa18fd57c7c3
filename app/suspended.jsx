export { SuspendedScreen as default } from '@/components/shell/SuspendedScreen';
