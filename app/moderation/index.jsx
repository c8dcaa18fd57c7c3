export { ConsoleScreen as default } from '@/components/moderation/ConsoleScreen';
