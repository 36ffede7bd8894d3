import { router } from 'expo-router';
import { editDraft, OWN_THREAD, useDrafts, type AttachedPhoto } from '@/api/client/chat-draft';

let lastQuestion = '';

/** Opens the chat with this question, and the photo if any, ready to send to a manager. */
export function askManager(text: string, photo?: AttachedPhoto): void {
  const unsent = useDrafts.getState()[OWN_THREAD]?.text.trim();
  const isTypedByBuyer = unsent && unsent !== lastQuestion.trim() && !unsent.includes(text.trim());
  lastQuestion = text;
  editDraft(OWN_THREAD, {
    text: isTypedByBuyer ? `${unsent}\n${text}` : text,
    photo: photo ?? null,
    toManager: true,
  });
  router.navigate('/chat');
}
