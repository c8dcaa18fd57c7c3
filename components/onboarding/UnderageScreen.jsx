import { PHRASES } from '@tonight/rules/phrases';

import { Button } from '../Button';
import { Notice } from '../shell/Notice';
import { turnedAwayAsMinor } from '@/src/services/session';

export function UnderageScreen() {
  return (
    <Notice
      icon="hand-left-outline"
      title={PHRASES.underage}
      message="Tonight is for adults only, so this sign-in can't be used. We haven't kept your address or your date of birth."
    >
      <Button label="Close" variant="outlined" onPress={() => turnedAwayAsMinor.set(false)} />
    </Notice>
  );
}
