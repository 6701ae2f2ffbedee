import { createInstance } from 'i18next';
import messages from './messages.json' with { type: 'json' };

const i18n = createInstance();
// Messages are plain text, never markup, so a rider's quoted words need no escaping.
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: messages } },
  interpolation: { escapeValue: false },
});

type Messages = typeof messages;
type MessageKey = {
  [Group in keyof Messages]: `${Group}.${keyof Messages[Group] & string}`;
}[keyof Messages];
type Values = Record<string, string | number>;

export const say = (key: MessageKey, values: Values = {}) => i18n.t(key, { replace: values });

export function sayDuration(totalSeconds: number) {
  const minutes = Math.floor(Math.round(totalSeconds) / 60);
  const seconds = Math.round(totalSeconds) % 60;
  if (minutes > 0 && seconds === 0) return say('duration.minutes', { minutes });
  if (totalSeconds < 120) return say('duration.seconds', { seconds: Math.round(totalSeconds) });
  return say('duration.both', { minutes, seconds });
}
