import { workoutNameSchema } from '@smart-trainer/core/workout/schema';
import OpenAI from 'openai';
import type { ChatCompletion, ChatCompletionMessageParam } from 'openai/resources';
import * as z from 'zod/mini';
import { answerWith } from '../answer';
import { CoachFailure, type Coach, type CoachAnswer, type EditTask } from '../coach';
import { hasWarningSigns } from '../language/warningSigns';
import { say } from '../messages';
import { isSameWorkout } from '../outline/anatomy';
import { compose } from '../outline/compose';
import { nameAfterEdit, nameOf } from '../outline/name';
import { EDIT_INSTRUCTIONS, GENERATE_INSTRUCTIONS } from './instructions';
import { replySchema, toOutline, toReplySets, type Reply } from './reply';

export interface ModelSettings {
  /** Ends in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  /** For a whole answer, the retry included. */
  timeoutMs?: number;
}

const TIMEOUT_MS = 60_000;
const MOST_NOTES = 5;
const LONGEST_SENTENCE = 300;

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'workout', strict: true, schema: z.toJSONSchema(replySchema) },
} as const;

/** What was wrong with a reply, in words for the model's second try. */
class InvalidReply extends Error {}

const declined = (reason: string): CoachAnswer => ({
  declined: true,
  reason: say('decline.byModel', { reason: reason.trim().slice(0, LONGEST_SENTENCE) }),
});

/** A model may plan sprints for a rider with chest pain, so it is not asked. */
const warningIn = (words: string): CoachAnswer | undefined =>
  hasWarningSigns(words) ? { declined: true, reason: say('decline.medical') } : undefined;

function parseReply(content: string): Reply {
  try {
    return replySchema.parse(JSON.parse(content));
  } catch (error) {
    const isSchemaError = error instanceof z.core.$ZodError;
    throw new InvalidReply(isSchemaError ? z.prettifyError(error) : 'It was not JSON.');
  }
}

function readCompletion(completion: Partial<ChatCompletion> | null, edit?: EditTask): CoachAnswer {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal) return declined(choice.message.refusal);
  if (choice?.finish_reason === 'length' || choice?.finish_reason === 'content_filter') {
    throw new InvalidReply('It was cut off. Use fewer sets, with more rounds.');
  }
  const reply = parseReply(choice?.message?.content ?? '');
  if (reply.decline?.trim()) return declined(reply.decline);
  if (reply.sets.length === 0) throw new InvalidReply('It had no sets.');

  const answer = answerWith((notes) => {
    const intervals = compose(toOutline(reply, edit?.intervals), notes);
    for (const note of reply.notes.filter((line) => line.trim()).slice(0, MOST_NOTES)) {
      notes.lines.add(note.slice(0, LONGEST_SENTENCE));
    }
    if (edit) return { name: nameAfterEdit(edit, intervals), intervals };
    return { name: workoutNameSchema.safeParse(reply.name).data ?? nameOf(intervals), intervals };
  });
  if (answer.declined) throw new InvalidReply(answer.reason);
  if (edit && isSameWorkout(edit.intervals, answer.intervals)) {
    return { declined: true, reason: say('decline.noChange') };
  }
  return answer;
}

export function createModelCoach({ url, model, apiKey, timeoutMs }: ModelSettings): Coach {
  const client = new OpenAI({
    baseURL: url,
    // The client insists on a key, and would read its own settings from the environment.
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    defaultHeaders: apiKey ? {} : { Authorization: null },
    maxRetries: 0,
  });

  async function complete(messages: ChatCompletionMessageParam[], signal: AbortSignal) {
    try {
      return await client.chat.completions.create(
        { model, messages, temperature: 0.2, max_tokens: 2048, response_format: RESPONSE_FORMAT },
        { signal },
      );
    } catch (cause) {
      const message = say(signal.aborted ? 'failure.timeout' : 'failure.unreachable');
      throw new CoachFailure(message, { cause });
    }
  }

  async function ask(instructions: string, facts: object, edit?: EditTask) {
    const signal = AbortSignal.timeout(timeoutMs ?? TIMEOUT_MS);
    const messages: ChatCompletionMessageParam[] = [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(facts) },
    ];
    for (let isRetry = false; ; isRetry = true) {
      try {
        return readCompletion(await complete(messages, signal), edit);
      } catch (error) {
        if (!(error instanceof InvalidReply)) throw error;
        if (isRetry) throw new CoachFailure(say('failure.invalid'), { cause: error });
        const fault = error.message.slice(0, 2 * LONGEST_SENTENCE);
        messages.push({ role: 'user', content: `Your answer was not valid. ${fault} Try again.` });
      }
    }
  }

  return {
    name: 'language-model',
    generate: async ({ prompt, focus, minutes, ftpWatts }) =>
      warningIn(prompt) ??
      ask(GENERATE_INSTRUCTIONS, { request: prompt, focus, minutes, ftpWatts }),
    edit: async (task) => {
      const { instruction, intervals, ftpWatts } = task;
      const facts = { request: instruction, sets: toReplySets(intervals), ftpWatts };
      return warningIn(instruction) ?? ask(EDIT_INSTRUCTIONS, facts, task);
    },
  };
}
