import { ConfirmDialog } from './ConfirmDialog';

/** Asks before unsaved work is thrown away. It takes ConfirmDialog's props, and any wording of the caller's own. */
export function DiscardDialog(props) {
  return (
    <ConfirmDialog danger title="Discard your changes?" confirmLabel="Discard" cancelLabel="Keep editing" {...props} />
  );
}
