import { RIDE_LIMITS } from '@smart-trainer/core/ride/limits';
import { t } from 'i18next';
import { currentStore } from '@/services/deviceStore';
import { askToChoose, showToast, type Choice } from '@/stores/feedback';
import { useRide } from '@/stores/ride';
import { goBack } from '@/utils/navigation';
import { commandRide, leaveRide } from './activeRide';

export const saveRide = () => commandRide({ name: 'end' });

async function discardRide(rideId: string) {
  // A journal that cannot be cleared is offered back later, which loses nothing.
  await leaveRide(() =>
    currentStore()
      .journal.clear(rideId)
      .catch(() => undefined),
  );
  showToast(t('ride.ending.discarded'), 'accent');
  goBack();
}

/** The ride goes on behind the question, so a stray tap on End costs nothing. */
export async function askToEndRide() {
  const { view } = useRide.getState();
  if (!view) return;
  const isShort = view.elapsedSec < RIDE_LIMITS.discardUnderSec;
  const choices: Choice<'save' | 'keep' | 'discard'>[] = [
    { id: 'save', label: t('ride.saveRide') },
    { id: 'keep', label: t('ride.ending.keepRiding') },
  ];
  if (isShort) choices.push({ id: 'discard', label: t('ride.ending.discard'), variant: 'caution' });
  const choice = await askToChoose({
    title: t('ride.ending.title'),
    message: t(isShort ? 'ride.ending.short' : 'ride.ending.message'),
    choices,
  });
  if (choice === 'save') saveRide();
  if (choice === 'discard') await discardRide(view.setup.id);
}
