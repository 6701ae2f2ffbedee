import { answerWith, Decline } from './answer';
import type { Coach } from './coach';
import { compose } from './outline/compose';
import { nameOf } from './outline/name';
import { fillerFor, mainSetFor, usualRoomSec } from './sessions/session';

export const builtInCoach: Coach = {
  name: 'built-in',
  generate: async ({ prompt, focus, minutes }) =>
    answerWith((notes) => {
      const seconds = minutes * 60;
      if (prompt.trim()) notes.add('note.unused', { words: prompt.trim() });
      const intervals = compose(
        {
          warmup: {},
          main: mainSetFor(focus, usualRoomSec(seconds)),
          cooldown: {},
          length: { seconds, isFirm: true },
          filler: fillerFor(focus),
        },
        notes,
      );
      return { name: nameOf(intervals), intervals };
    }),
  edit: async () =>
    answerWith(() => {
      throw new Decline('decline.unclearEdit');
    }),
};
