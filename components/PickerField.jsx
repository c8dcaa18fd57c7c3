import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Field, InputBox } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '@/hooks/useTheme';
import { calendarDate, localInstant, longDate, twelveHour, wallTime } from '@/src/utils/time';

const timeToday = (time) => localInstant(calendarDate(Date.now()), time);
const MODES = {
  date: { toDate: (date) => localInstant(date), fromDate: calendarDate, show: longDate },
  time: { toDate: timeToday, fromDate: wallTime, show: twelveHour },
};

/** The system's picker: a dialog on Android, a wheel that unfolds on iOS. Use DateField or TimeField. */
export function PickerField({ mode, icon, label, value, onChange, min, max, wheel, hint, error, style }) {
  const { dark } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const { toDate, fromDate, show } = MODES[mode];
  const shown = value ? show(value) : `Choose a ${mode}`;
  const picker = () => ({
    mode,
    value: value ? toDate(value) : new Date(),
    minimumDate: min ? localInstant(min, '00:00') : undefined,
    maximumDate: max ? localInstant(max, '23:59') : undefined,
    onValueChange: (_, date) => onChange(fromDate(date)),
  });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker(), display: wheel ? 'spinner' : 'default' });
    else setUnfolded(!unfolded);
  }

  // The wheel reports only movement, so the value that it opened on needs a way to be chosen.
  function acceptWheel() {
    if (!value) onChange(fromDate(new Date()));
    setUnfolded(false);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable label={label} aria-valuetext={shown} onPress={open}>
        <InputBox icon={icon} focused={unfolded} invalid={Boolean(error)}>
          <Text color={value ? 'text' : 'quiet'} style={styles.value}>
            {shown}
          </Text>
        </InputBox>
      </Touchable>
      {unfolded && (
        <>
          <DateTimePicker {...picker()} display="spinner" themeVariant={dark ? 'dark' : 'light'} style={styles.wheel} />
          <Button label="Done" variant="plain" onPress={acceptWheel} />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 }, wheel: { alignSelf: 'center' } });
