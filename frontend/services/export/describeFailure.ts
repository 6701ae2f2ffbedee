import { ExportError } from '@smart-trainer/core/export/exportError';
import { t } from 'i18next';

/** Why a file could not be made or saved. The system's own words say what is full or forbidden. */
export function describeFailure(error: unknown) {
  if (error instanceof ExportError) return t(`export.problem.${error.problem}`);
  return t('export.failed', { reason: error instanceof Error ? error.message : String(error) });
}
