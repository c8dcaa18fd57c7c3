import { LANGUAGE_NAMES } from '@tonight/rules/languages';
import { PHRASES } from '@tonight/rules/phrases';
import { useState } from 'react';

import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Loaded } from '../Loaded';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useOfferedLanguages } from '@/hooks/useTranslation';

const named = (codes) => Object.fromEntries(Object.entries(LANGUAGE_NAMES).filter(([code]) => codes.includes(code)));

export function LanguageSheet({ from, to, onChoose, onClose }) {
  const [chosen, setChosen] = useState({ from, to });
  const choose = (side) => (language) => setChosen({ ...chosen, [side]: language });
  function confirm() {
    onChoose(chosen);
    onClose();
  }
  return (
    <Sheet
      title="Languages"
      onClose={onClose}
      footer={<Button label="Translate" disabled={!chosen.from || chosen.from === chosen.to} onPress={confirm} />}
    >
      <Loaded query={useOfferedLanguages()}>
        {(offered) =>
          offered.length === 0 ? (
            <Text>{PHRASES.translationUnavailable}</Text>
          ) : (
            <>
              <ChipGroup
                label="This message is in"
                options={named([...offered, from])}
                value={chosen.from}
                onChange={choose('from')}
              />
              <ChipGroup
                label="Translate messages into"
                options={named([...offered, to])}
                value={chosen.to}
                onChange={choose('to')}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
