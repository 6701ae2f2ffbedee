import { addRow } from '@smart-trainer/core/workout/rowEdits';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '@/components/ui/Chip';
import Row from '@/components/ui/Row';
import { CORNER, GAP } from '@/constants/Theme';
import { changeRows } from '@/services/editor/actions';

interface AddButtonsProps {
  draftId: string;
  disabled: boolean;
}

export default memo(function AddButtons({ draftId, disabled }: AddButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {(['interval', 'set', 'recovery'] as const).map((kind) => (
        <Chip
          key={kind}
          icon={Plus}
          label={t(`editor.add.${kind}`)}
          aria-label={t('editor.add.label', { what: t(`editor.add.${kind}`) })}
          testID={`add-${kind}`}
          disabled={disabled}
          onPress={() => changeRows(draftId, (rows) => addRow(rows, kind))}
          style={styles.add}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  add: { flexGrow: 1, minHeight: 48, paddingHorizontal: GAP.sm, borderRadius: CORNER.input },
});
