import { Screen } from '@/components/Screen';

export default function Welcome() {
  return <Screen title="Tonight" />;
}
