import { router } from 'expo-router';

import { Notice } from './Notice';
import { Button } from '../Button';
import { useStage } from '@/hooks/useStage';

export function LostScreen() {
  const { home } = useStage();
  return (
    <Notice icon="compass-outline" title="There's nothing here" message="The link may be old or mistyped.">
      <Button label="Go to Tonight" onPress={() => router.replace(home)} />
    </Notice>
  );
}
