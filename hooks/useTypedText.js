import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';

/** Like `useState` for a chat's composer, but the text is still there after leaving the chat or the app. */
export function useTypedText(chatId) {
  const { storage } = useAccount();
  const key = `typed:${chatId}`;
  const [text, setText] = useState(null);

  useEffect(() => {
    const restore = (saved) => setText((typed) => typed ?? saved);
    storage.getItem(key).then(restore, () => {});
  }, [storage, key]);

  function change(next) {
    setText(next);
    // On a full device the text stays on screen all the same.
    (next ? storage.setItem(key, next) : storage.removeItem(key)).catch(() => {});
  }
  return [text ?? '', change];
}
