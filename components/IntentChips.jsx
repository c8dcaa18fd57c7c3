import { storedIntents } from '@tonight/rules/choices';

import { ChipGroup } from './ChipGroup';
import { INTENT_LABELS } from '@/constants/labels';

const { networking, ...pair } = INTENT_LABELS;
const OPTIONS = { ...pair, both: 'Both', networking };
const PAIR = Object.keys(pair);

/** The four chips over the three stored intents: "Both" is ticked exactly when dating and friends are. */
export function IntentChips({ value, onChange, ...rest }) {
  const both = PAIR.every((intent) => value.includes(intent));
  function change(chosen) {
    if (!both) return onChange(storedIntents(chosen));
    const dropped = chosen.includes('both') ? ['both'] : PAIR;
    onChange(storedIntents(chosen.filter((intent) => !dropped.includes(intent))));
  }
  return (
    <ChipGroup
      multiple
      label="Open to"
      options={OPTIONS}
      value={both ? [...value, 'both'] : value}
      onChange={change}
      {...rest}
    />
  );
}
