import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from '@/components/ui/icon';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { CORNER, GAP, PALETTE, TONES, type Tone } from '@/constants/Theme';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useSync } from '@/stores/sync';
import SyncDialog from './SyncDialog';

const SLOW_AFTER_MS = 1500;

/** With no icon, it shows a spinner. */
type Status = { label: string; tone: Tone; icon?: Icon };

function useStatus(): Status | null {
  const { t } = useTranslation();
  const { online, syncing, waiting: count, refused, unstored, problem } = useSync();
  const isSlow = useHasLasted(syncing, SLOW_AFTER_MS);
  const waiting = count > 0 ? t('sync.waiting', { count }) : null;

  if (unstored > 0) return { label: t('sync.atRisk'), tone: 'danger', icon: CircleAlert };
  if (!online) {
    const label = count > 0 ? t('sync.offlineWaiting', { count }) : t('sync.offline');
    return { label, tone: 'plain', icon: CloudOff };
  }
  if (refused.length > 0) {
    return {
      label: t('sync.refused', { count: refused.length }),
      tone: 'danger',
      icon: CircleAlert,
    };
  }
  if (isSlow) return { label: waiting ?? t('sync.syncing'), tone: 'accent' };
  if (problem) return { label: waiting ?? t('sync.failed'), tone: 'warning', icon: CircleAlert };
  return null;
}

/** A small pill that appears only while something is amiss or slow. It opens the details. */
export default function SyncIndicator() {
  const { t } = useTranslation();
  const status = useStatus();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {status && (
        <Touchable
          testID="sync-indicator"
          aria-label={t('sync.open', { status: status.label })}
          onPress={() => setIsOpen(true)}
          style={styles.target}
        >
          <Row aria-live="polite" style={styles.pill}>
            {status.icon ? (
              <status.icon size={16} color={TONES[status.tone]} strokeWidth={2.5} />
            ) : (
              <ActivityIndicator aria-hidden color={TONES[status.tone]} />
            )}
            <Text variant="caption" tone={status.tone}>
              {status.label}
            </Text>
          </Row>
        </Touchable>
      )}
      {isOpen && <SyncDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: PALETTE.outline,
    backgroundColor: PALETTE.card,
  },
});
