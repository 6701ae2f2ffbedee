// One step of one upload: send the file, or ask how its processing is going.
import { PROVIDER_NAMES } from '@smart-trainer/core/account/uploads';
import { addSeconds } from 'date-fns/addSeconds';
import { markRidesChanged } from '../models/rides';
import { changeClaimed, failure, type ClaimedUpload, type UploadRow } from '../models/uploads';
import { withAccount } from '../models/users';
import { isDeadGrant, TokensChanging, withAccessToken } from './accessToken';
import { ProviderError, type Progress } from './client';
import { failureText } from './failureText';
import { clientFor, type ProviderContext } from './providers';

/** The waits while a provider cannot be reached. After the last, the rider is offered a retry. */
const BACK_OFF_SEC = [2, 10, 60, 300];
const LONGEST_CHECK_GAP_SEC = 3600;
/** About a day's worth. */
const MOST_CHECKS = 32;
const TOKENS_CHANGING_SEC = 1;

type Change = Partial<UploadRow>;

const UNTROUBLED = { code: null, error: null } as const;

/** Gives the claim back. Until the provider has the file, the upload counts as pending. */
const again = (dueAt: Date, ticket: string | null): Change => ({
  status: ticket ? 'uploading' : 'pending',
  ticket,
  dueAt,
  lease: null,
});

function afterProgress(
  context: ProviderContext,
  upload: ClaimedUpload,
  progress: Progress,
): Change {
  if (progress.state === 'rejected') throw new ProviderError('rejected', progress.reason);
  if (progress.state === 'done') {
    const finished = { file: null, ticket: null, dueAt: null, lease: null };
    return { ...UNTROUBLED, ...finished, status: 'done', remoteId: progress.remoteId };
  }
  const { target, checks } = upload;
  if (checks >= MOST_CHECKS) {
    return failure('timed_out', `${PROVIDER_NAMES[target]} did not finish processing the ride.`);
  }
  const { firstCheckSec } = clientFor(context, target);
  const waitSec = Math.min(firstCheckSec * 2 ** checks, LONGEST_CHECK_GAP_SEC);
  const next = again(addSeconds(context.now(), waitSec), progress.ticket);
  return { ...UNTROUBLED, ...next, checks: checks + 1, tries: 0 };
}

function afterError({ now, log }: ProviderContext, upload: ClaimedUpload, error: unknown): Change {
  const { userId, rideId, target, ticket, tries } = upload;
  const notATry = { tries: tries - 1 };
  if (error instanceof TokensChanging) {
    return { ...again(addSeconds(now(), TOKENS_CHANGING_SEC), ticket), ...notATry };
  }
  if (!(error instanceof ProviderError)) throw error;

  const { trouble: code, retryAt, message: reason } = error;
  log.warn({ userId, rideId, provider: target, trouble: code, reason }, 'an upload step failed');
  const text = failureText(target, error);
  if (retryAt) return { ...again(retryAt, ticket), ...notATry, code, error: text };
  const waitSec = code === 'unreachable' ? BACK_OFF_SEC[tries - 1] : undefined;
  if (!waitSec) return failure(isDeadGrant(error) ? 'reconnect' : code, text);
  const retrying = `${text} Trying again shortly.`;
  return { ...again(addSeconds(now(), waitSec), ticket), code, error: retrying };
}

function callProvider(context: ProviderContext, upload: ClaimedUpload) {
  const { userId, rideId, target: provider, ticket, labels, file } = upload;
  const client = clientFor(context, provider);
  return withAccessToken(context, { userId, provider }, (accessToken) => {
    if (ticket) return client.check(accessToken, ticket);
    if (!file) throw new Error('A queued upload has lost its file.');
    return client.send(accessToken, { rideId, ...labels, bytes: file });
  });
}

/** False if the claim has been lost. */
const record = ({ db }: ProviderContext, upload: ClaimedUpload, change: Change) =>
  withAccount(db, upload.userId, async (tx) => {
    const isHeld = await changeClaimed(tx, upload, change);
    if (isHeld) await markRidesChanged(tx, upload.userId, [upload.rideId]);
    return isHeld;
  });

export async function advanceUpload(context: ProviderContext, upload: ClaimedUpload) {
  // Only claims that never came back can count past the back-off.
  if (upload.tries > BACK_OFF_SEC.length + 1) {
    return record(context, upload, failure('interrupted', 'The upload kept being interrupted.'));
  }
  const isHeld =
    upload.ticket || (await record(context, upload, { ...UNTROUBLED, status: 'uploading' }));
  if (!isHeld) return false;

  const change = await callProvider(context, upload)
    .then((progress) => afterProgress(context, upload, progress))
    .catch((error: unknown) => afterError(context, upload, error));
  return record(context, upload, change);
}
