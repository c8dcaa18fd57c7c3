import { LANGUAGE_NAMES } from '@tonight/rules/languages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadOffer } from './DownloadOffer';
import { LanguageSheet } from './LanguageSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

function Note({ children }) {
  return (
    <Text variant="small" aria-live="polite">
      {children}
    </Text>
  );
}

function Outcome({ from, to, known, differs, translation, retryAll, color, textStyle }) {
  const { data, error, isFetching } = translation;
  if (!known || isFetching) return <Note>Translating…</Note>;
  if (!from) return <Note>{"Can't tell which language this is."}</Note>;
  if (!differs) return <Note>{`This looks like ${LANGUAGE_NAMES[to]} already.`}</Note>;
  if (error?.offer) {
    const reason = `Translating ${LANGUAGE_NAMES[from]} into ${LANGUAGE_NAMES[to]} takes one free download. Then it works offline.`;
    return <DownloadOffer offer={error.offer} reason={reason} onDone={retryAll} />;
  }
  if (error) {
    return (
      <>
        <Note>{error.message}</Note>
        {(error.retry || error.code === 'offline') && (
          <Button label="Try again" variant="plain" onPress={retryAll} style={styles.link} />
        )}
      </>
    );
  }
  return (
    <>
      <Text color={color} style={textStyle} aria-live="polite">
        {data}
      </Text>
      <Note>{`Translated from ${LANGUAGE_NAMES[from]} on this device`}</Note>
    </>
  );
}

/**
 * An incoming message's text. Tapping a foreign one, or a rise in `requested`, shows its translation beneath it.
 * `context` lists the sender's previous two texts.
 */
export function TranslatableText({ text, context, textStyle, color, requested = 0, onLongPress }) {
  const { colors } = useTheme();
  const [tap, setTap] = useState();
  const [choosing, setChoosing] = useState(false);
  // A tap holds until the next request, and only for its own message: lists reuse their rows.
  const open = tap?.text === text && tap.requested === requested ? tap.open : requested > 0;
  const state = useTranslation(text, context, open);

  const original = (
    <Text color={color} style={textStyle}>
      {text}
    </Text>
  );
  return (
    <View>
      {state.foreign || open ? (
        <Touchable
          aria-expanded={open}
          onPress={() => setTap({ text, requested, open: !open })}
          onLongPress={onLongPress}
        >
          {original}
          {!open && <Text variant="small">Tap to translate</Text>}
        </Touchable>
      ) : (
        original
      )}
      {open && (
        <View style={[styles.panel, { borderColor: colors.border }]}>
          <Outcome {...state} color={color} textStyle={textStyle} />
          {state.known && (
            <Button label="Change language" variant="plain" onPress={() => setChoosing(true)} style={styles.link} />
          )}
        </View>
      )}
      {choosing && (
        <LanguageSheet from={state.from} to={state.to} onChoose={state.correct} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, marginTop: 8, paddingTop: 8, borderTopWidth: 1 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, borderWidth: 0 },
});
