import { ExportError } from '@smart-trainer/core/export/exportError';
import { t } from 'i18next';
import { ApiError, describeError } from '@/services/api';

const wordsOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Why a ride could not be read, or a format cannot hold it. */
export function describeRideProblem(error: unknown) {
  if (error instanceof ExportError) return t(`export.problem.${error.problem}`);
  if (!(error instanceof ApiError)) return t('export.unreadable', { reason: wordsOf(error) });
  return error.status === 0 ? t('export.notOnDevice') : describeError(error);
}

/** Why a file could not be made or saved. The system's own words say what is full or forbidden. */
export function describeFailure(error: unknown) {
  if (error instanceof ExportError) return describeRideProblem(error);
  // Expo's name for a failed `import()`: offline, in a browser that has not stored the app yet.
  if (error instanceof Error && error.name === 'AsyncRequireError') return t('export.notLoaded');
  return t('export.failed', { reason: wordsOf(error) });
}
