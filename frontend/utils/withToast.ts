import { describeError } from '@/services/api';
import { showToast } from '@/stores/feedback';

/** Tells the rider how a save went. Resolves to whether it worked. */
export async function withToast(work: Promise<unknown>, successMessage?: string) {
  try {
    await work;
    if (successMessage) showToast(successMessage);
    return true;
  } catch (error) {
    showToast(describeError(error), 'danger');
    return false;
  }
}
