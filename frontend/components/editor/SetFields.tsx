import { roundsRange, setField, typeInto } from '@smart-trainer/core/workout/rowFields';
import { clamp } from '@smart-trainer/core/range';
import { endsInRecovery, type Row as EditorRow } from '@smart-trainer/core/workout/rows';
import { readCount } from '@smart-trainer/core/workout/typedValues';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { GAP, PALETTE } from '@/constants/Theme';
import ValueField from './ValueField';

interface SetFieldsProps {
  row: EditorRow;
  rows: EditorRow[];
  onChange: (change: (row: EditorRow) => EditorRow, gesture?: string) => void;
  onDone: () => void;
}

/** How often a set repeats, and how it ends. */
export default function SetFields({ row, rows, onChange, onDone }: SetFieldsProps) {
  const { t } = useTranslation();
  const range = roundsRange(rows, row);
  const Box = row.skipsLastRecovery ? Square : SquareCheck;
  return (
    <Row style={styles.line}>
      <ValueField
        label={t('editor.rounds')}
        text={String(row.rounds)}
        hint={t('editor.times', { rounds: row.rounds })}
        typed={row.typed?.rounds}
        rule={t('editor.rule.rounds', { ...range })}
        inputMode="numeric"
        onType={(text) =>
          onChange((old) => typeInto(old, 'rounds', text, readCount(text, range)), 'rounds')
        }
        onDone={onDone}
        onNudge={(by) => onChange((old) => setField(old, 'rounds', clamp(old.rounds + by, range)))}
      />
      {endsInRecovery(row) && (
        <Touchable
          role="checkbox"
          aria-checked={!row.skipsLastRecovery}
          onPress={() => onChange((old) => ({ ...old, skipsLastRecovery: !old.skipsLastRecovery }))}
          style={styles.check}
        >
          <Box size={22} color={PALETTE.sky} />
          <Text variant="caption" tone="plain" style={styles.words}>
            {t('editor.lastRecovery')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  check: {
    flexGrow: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    marginTop: GAP.lg,
  },
  words: { flex: 1 },
});
