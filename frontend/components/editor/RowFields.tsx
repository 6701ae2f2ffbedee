import { endTyping } from '@smart-trainer/core/workout/draft';
import {
  replaceRow,
  withoutStep,
  withStep,
  withStepEarlier,
  type EditedRows,
} from '@smart-trainer/core/workout/rowEdits';
import type { Row as EditorRow } from '@smart-trainer/core/workout/rows';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { PALETTE } from '@/constants/Theme';
import { changeRows } from '@/services/editor/actions';
import { updateDraft } from '@/services/editor/drafts';
import RowActions from './RowActions';
import SetFields from './SetFields';
import StepFields from './StepFields';

interface RowFieldsProps {
  draftId: string;
  row: EditorRow;
  rows: EditorRow[];
  ftpWatts: number;
}

/** All that can be changed about the open row. */
export default function RowFields({ draftId, row, rows, ftpWatts }: RowFieldsProps) {
  const { t } = useTranslation();

  // The row is looked up afresh, since a quick second tap may come before the next render.
  const edit = (change: (rows: EditorRow[], row: EditorRow) => EditedRows, gesture?: string) =>
    changeRows(
      draftId,
      (now) => {
        const current = now.find(({ id }) => id === row.id);
        return current ? change(now, current) : { rows: now, openId: null };
      },
      gesture && `${row.id}/${gesture}`,
    );
  const changeRow = (change: (row: EditorRow) => EditorRow, gesture?: string) =>
    edit((now, current) => replaceRow(now, change(current)), gesture);
  const finishTyping = () => void updateDraft(draftId, endTyping);

  return (
    <View style={styles.fields}>
      {row.isSet && <SetFields row={row} rows={rows} onChange={changeRow} onDone={finishTyping} />}
      {row.steps.map((step, at) => (
        <View key={at} style={row.isSet && styles.divided}>
          <StepFields
            step={step}
            label={t(row.isSet ? 'editor.stepInSet' : 'editor.interval', { place: at + 1 })}
            ftpWatts={ftpWatts}
            onChange={(change, gesture) =>
              changeRow(
                (old) => withStep(old, at, change(old.steps[at] ?? step)),
                gesture && `${at}/${gesture}`,
              )
            }
            onDone={finishTyping}
          >
            {row.steps.length > 1 && (
              <Row style={styles.stepButtons}>
                <IconButton
                  icon={ChevronsUp}
                  tone="muted"
                  label={t('editor.earlierInSet')}
                  disabled={at === 0}
                  onPress={() => changeRow((old) => withStepEarlier(old, at))}
                  style={styles.bare}
                />
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('editor.removeFromSet')}
                  onPress={() => changeRow((old) => withoutStep(old, at))}
                  style={styles.bare}
                />
              </Row>
            )}
          </StepFields>
        </View>
      ))}
      <RowActions row={row} place={rows.indexOf(row) + 1} rowCount={rows.length} onEdit={edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: 12, paddingBottom: 12, gap: 12 },
  divided: { paddingTop: 12, borderTopWidth: 1, borderTopColor: PALETTE.outline },
  stepButtons: { gap: 0, marginTop: 2 },
  bare: { backgroundColor: 'transparent' },
});
