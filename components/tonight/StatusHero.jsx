import { cappedEnd } from '@tonight/rules/status';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NightSwitch } from './NightSwitch';
import { StatusSheet } from './StatusSheet';
import { TextLink } from './TextLink';
import { ErrorText } from '../ErrorText';
import { Icon } from '../Icon';
import { NeonCard } from '../NeonCard';
import { Text } from '../Text';
import { FIXED } from '@/constants/colors';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useStatus, useStatusChange } from '@/hooks/useStatus';
import { serverNow } from '@/src/api/clock';
import { toastError } from '@/src/services/toasts';
import { extendedEnd, REMINDER_MS } from '@/src/utils/endTime';
import { clockTime, spanText } from '@/src/utils/time';

const NARROW_BELOW = 360;
const STATES = {
  off: { eyebrow: "You're hidden", color: 'nightQuiet' },
  on: { eyebrow: "You're on", color: 'nightLive' },
  stuck: { eyebrow: 'Going off', color: 'gold' },
};

function ChangeLink(props) {
  return <TextLink label="Change" spokenLabel="Change end time or note" color="nightAccent" {...props} />;
}

function TimeLeft({ status, onEdit }) {
  useNow();
  const change = useStatusChange();
  const leftMs = Date.parse(status.endsAt) - serverNow();
  const closing = leftMs <= REMINDER_MS;
  const later = closing && extendedEnd(status);
  return (
    <View style={styles.line}>
      <Text variant="label" color={closing ? 'gold' : 'nightQuiet'}>{`${spanText(leftMs)} left ·`}</Text>
      {later && (
        <TextLink
          label="Extend"
          spokenLabel={`Extend until ${clockTime(later)}`}
          color="nightAccent"
          disabled={change.isPending}
          onPress={() => change.mutate({ endsAt: later }, { onError: toastError })}
        />
      )}
      <ChangeLink onPress={onEdit} />
    </View>
  );
}

/** The switch. `plan` is the end and the note that the member has chosen for going on. */
export function StatusHero({ plan, onPlan, onGoOn, place }) {
  const status = useStatus();
  const offline = useOffline();
  const now = useNow();
  const [editing, setEditing] = useState(false);
  const { visible, on, leaving, latestEndsAt } = status;
  const stuck = leaving && (offline || leaving === 'failed');
  const { eyebrow, color } = STATES[stuck ? 'stuck' : visible ? 'on' : 'off'];
  const wanted = plan.endsAt > now ? plan.endsAt : null;
  const plannedEnd = cappedEnd({ wanted, now, latestEndsAt });
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  const poster = { variant: 'poster', maxFontSizeMultiplier: 1, style: narrow && styles.narrowPoster };
  const edit = () => setEditing(true);

  return (
    <>
      <NeonCard style={visible ? styles.slim : styles.tall}>
        <View style={styles.row}>
          <View style={[styles.words, !visible && styles.spaced]}>
            <View style={styles.line}>
              <View style={[styles.dot, { backgroundColor: FIXED[color] }]} />
              <Text variant="eyebrow" color={color} aria-live="polite">
                {eyebrow}
              </Text>
            </View>
            {visible ? (
              <Text heading variant="title" color="white" style={[styles.until, narrow && styles.narrowUntil]}>
                {`${stuck ? 'Still visible' : 'Visible'} until ${clockTime(status.endsAt)}`}
              </Text>
            ) : (
              <Text {...poster} color="white">
                <Text {...poster} color="nightDim">
                  {'GO ON\n'}
                </Text>
                TONIGHT.
              </Text>
            )}
            {stuck && (
              <Text variant="label" color="nightSoft">
                You go off the moment Tonight can be reached.
              </Text>
            )}
            {visible && !stuck && <TimeLeft status={status} onEdit={edit} />}
          </View>
          <NightSwitch
            on={on}
            busy={!visible && place.isPending}
            disabled={Boolean(leaving) || (offline && !visible)}
            onPress={on ? status.goOff : onGoOn}
          />
        </View>
        {!visible && (
          <View style={styles.line}>
            <Icon name="time-outline" size={16} color="nightSoft" />
            <Text variant="label" color="nightSoft">{`Until ${clockTime(plannedEnd)} `}</Text>
            <ChangeLink onPress={edit} />
          </View>
        )}
        {!visible && Boolean(plan.note) && <Text variant="small" color="nightSoft">{`“${plan.note}”`}</Text>}
        {!visible && offline && (
          <Text variant="small" color="gold">
            Going on needs a connection.
          </Text>
        )}
        {!visible && !offline && <ErrorText color="nightError">{place.error?.message}</ErrorText>}
      </NeonCard>
      {editing && (
        <StatusSheet
          start={visible ? { endsAt: Date.parse(status.endsAt), note: status.note } : { ...plan, endsAt: wanted }}
          place={place}
          onPlan={onPlan}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tall: { gap: 16, paddingVertical: 22 },
  slim: { paddingVertical: 12, paddingHorizontal: 18 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1, gap: 1 },
  spaced: { gap: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  dot: { width: 8, height: 8, marginRight: 2, borderRadius: 4 },
  narrowPoster: { fontSize: 30, lineHeight: 34 },
  narrowUntil: { fontSize: 16, lineHeight: 24, letterSpacing: -0.6 },
  until: { fontSize: 20, lineHeight: 28, letterSpacing: -0.8 },
});
