export { CodeScreen as default } from '@/components/welcome/CodeScreen';
