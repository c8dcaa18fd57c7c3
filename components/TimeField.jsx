import { PickerField } from './PickerField';

/** `value` is a wall time as HH:mm. An empty field is null. */
export function TimeField(props) {
  return <PickerField mode="time" icon="time-outline" {...props} />;
}
