import { createStore } from '../utils/store';

export const currentToast = createStore(null);

/** Shows one message at the top for a few seconds. `tone` is 'info', 'success' or 'error'. */
export function toast(message, { title, tone = 'info', icon, onPress } = {}) {
  currentToast.set({ message, title, tone, icon, onPress });
}

export function toastError(error) {
  toast(error.message, { tone: 'error' });
}
