import { useFeedback } from '@/stores/feedback';
import Dialog from './Dialog';

/** Shows what `askToChoose` and `askToConfirm` ask. */
export default function QuestionHost() {
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const { title, message, choices, answer } = question;
  const actions = choices.map(({ id, ...button }) => ({ ...button, onPress: () => answer(id) }));
  return <Dialog title={title} message={message} actions={actions} onClose={() => answer(null)} />;
}
