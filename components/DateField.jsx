import { PickerField } from './PickerField';

/** `value`, `min` and `max` are YYYY-MM-DD. An empty field is null. */
export function DateField(props) {
  return <PickerField mode="date" icon="calendar-outline" {...props} />;
}
