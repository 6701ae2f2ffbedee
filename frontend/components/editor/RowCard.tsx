import { hasFault } from '@smart-trainer/core/workout/rowFields';
import type { Row as EditorRow } from '@smart-trainer/core/workout/rows';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '@/components/ui/Badge';
import Touchable from '@/components/ui/Touchable';
import { CARD_SURFACE, CORNER, GAP, PALETTE } from '@/constants/Theme';
import { openRow } from '@/services/editor/actions';
import { blockTitle, describeBlock } from './describe';
import RowSummary from './RowSummary';

interface RowCardProps {
  draftId: string;
  row: EditorRow;
  ftpWatts: number;
  isChangedByCoach: boolean;
  ref?: Ref<View>;
  /** The row's fields, while it is open. */
  children?: ReactNode;
}

/** Memoised, so that an edit redraws one row and not two hundred. */
export default memo(function RowCard({
  draftId,
  row,
  ftpWatts,
  isChangedByCoach,
  ref,
  children,
}: RowCardProps) {
  const { t } = useTranslation();
  const isOpen = Boolean(children);
  const needsFixing = !isOpen && hasFault(row);
  const flag = needsFixing ? t('editor.needsFixing') : isChangedByCoach && t('editor.changed');
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <View
      ref={ref}
      role="listitem"
      testID="interval-row"
      style={[styles.card, isOpen && styles.open, needsFixing && styles.wrong]}
    >
      <Touchable
        aria-label={[blockTitle(row), describeBlock(row, ftpWatts), flag]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isOpen}
        onPress={() => openRow(draftId, isOpen ? null : row.id)}
        style={styles.summary}
      >
        <View style={styles.lines}>
          <RowSummary row={row} ftpWatts={ftpWatts} isOpen={isOpen} />
          {flag && <Badge label={flag} tone={needsFixing ? 'danger' : 'success'} />}
        </View>
        <Chevron size={18} color={PALETTE.muted} />
      </Touchable>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...CARD_SURFACE, borderRadius: CORNER.input, marginBottom: GAP.sm },
  open: { borderColor: PALETTE.sky },
  wrong: { borderColor: PALETTE.red },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    padding: 12,
    borderRadius: CORNER.input,
  },
  lines: { flex: 1, gap: GAP.sm },
});
