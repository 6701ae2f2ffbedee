import type { Notice } from '@smart-trainer/core/ride/notice';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { Tone } from '@/constants/Theme';
import { equipment } from '@/services/bluetooth/equipment';
import { saveRide } from '@/services/ride/endRide';

interface NoticeWords {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

const openDevices = () => router.push('/devices');

const awaitsDevice = (notice: Notice) =>
  notice.kind === 'paused'
    ? notice.cause === 'noPower'
    : notice.kind === 'powerLost' || notice.kind === 'connecting';

export function describeNotice(notice: Notice, isBluetoothOff: boolean): NoticeWords {
  if (isBluetoothOff && awaitsDevice(notice)) {
    const action = { label: t('ride.devices'), onPress: openDevices };
    return { message: t('ride.notice.bluetoothOff'), tone: 'danger', action };
  }
  switch (notice.kind) {
    case 'paused':
      return {
        message: t(`ride.notice.paused.${notice.cause}`),
        tone: 'warning',
        ...(notice.cause === 'crash' && {
          action: { label: t('ride.saveRide'), onPress: saveRide },
        }),
      };
    case 'powerMeterLost':
      return {
        message: t('ride.notice.powerMeterLost'),
        tone: 'warning',
        action: {
          label: t('ride.useTrainerPower'),
          onPress: () => equipment.switchToTrainerPower(),
        },
      };
    case 'guideOnly':
      return {
        message: t(`ride.notice.guideOnly.${notice.reason}`),
        tone: 'warning',
        ...(notice.reason !== 'unsupported' && {
          action: { label: t('common.retry'), onPress: () => equipment.retryControl() },
        }),
      };
    case 'noTrainer':
    case 'timerOnly':
      return {
        message: t(`ride.notice.${notice.kind}`),
        tone: 'muted',
        action: { label: t('ride.pair'), onPress: openDevices },
      };
    case 'finished':
      return {
        message: t('ride.notice.finished'),
        tone: 'success',
        action: { label: t('ride.saveRide'), onPress: saveRide },
      };
    case 'powerLost':
      return { message: t('ride.notice.powerLost'), tone: 'warning' };
    case 'relief':
      return { message: t('ride.notice.relief', notice), tone: 'warning' };
    case 'limited':
      return { message: t('ride.notice.limited', notice), tone: 'warning' };
    case 'ramp':
      return { message: t('ride.notice.ramp', notice), tone: 'accent' };
    case 'connecting':
    case 'controlOff':
      return { message: t(`ride.notice.${notice.kind}`), tone: 'accent' };
    case 'storeFull':
      return { message: t('ride.notice.storeFull'), tone: 'danger' };
    case 'controlling':
      return notice.confirmedW === null
        ? { message: t('ride.notice.sending'), tone: 'muted' }
        : { message: t('ride.notice.holding', { watts: notice.confirmedW }), tone: 'muted' };
  }
}
