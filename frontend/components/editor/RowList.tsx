import { lengthObstacle, type Draft } from '@smart-trainer/core/workout/draft';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import Banner from '@/components/ui/Banner';
import { GAP } from '@/constants/Theme';
import { describeObstacle } from '@/services/editor/actions';
import AddButtons from './AddButtons';
import RowCard from './RowCard';
import RowFields from './RowFields';

interface RowListProps {
  draft: Draft;
  ftpWatts: number;
  disabled: boolean;
  openRowRef: Ref<View>;
  onFieldsLayout: ViewProps['onLayout'];
}

export default function RowList({
  draft,
  ftpWatts,
  disabled,
  openRowRef,
  onFieldsLayout,
}: RowListProps) {
  const { t } = useTranslation();
  const { id } = draft.base;
  const { rows } = draft.history.present;
  const changedIds = new Set(draft.report?.changes?.map((change) => change.after?.start));
  const obstacle = lengthObstacle(rows);
  return (
    <View style={styles.stack}>
      {rows.length > 0 && (
        <View
          role="list"
          aria-label={t('editor.intervals')}
          aria-busy={disabled}
          style={[styles.list, disabled && styles.waiting]}
        >
          {rows.map((row) => (
            <RowCard
              key={row.id}
              ref={row.id === draft.openId ? openRowRef : undefined}
              draftId={id}
              row={row}
              ftpWatts={ftpWatts}
              isChangedByCoach={changedIds.has(row.id)}
            >
              {row.id === draft.openId && (
                <View onLayout={onFieldsLayout}>
                  <RowFields draftId={id} row={row} rows={rows} ftpWatts={ftpWatts} />
                </View>
              )}
            </RowCard>
          ))}
        </View>
      )}
      {obstacle && <Banner tone="warning" message={describeObstacle(obstacle)} />}
      <AddButtons draftId={id} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.sm },
  // A browser measures every child of a flex box again when one changes, but not those of a block.
  list: { marginBottom: -GAP.sm, ...Platform.select<object>({ web: { display: 'block' } }) },
  waiting: { pointerEvents: 'none' },
});
