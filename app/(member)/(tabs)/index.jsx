import { Screen } from '@/components/Screen';

export default function Tonight() {
  return <Screen title="Out tonight?" />;
}
