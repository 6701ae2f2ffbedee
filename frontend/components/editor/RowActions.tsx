import {
  duplicateRow,
  moveRow,
  removeRow,
  repeated,
  replaceRow,
  separateRound,
  withExtraStep,
  type EditedRows,
} from '@smart-trainer/core/workout/rowEdits';
import type { Row as EditorRow } from '@smart-trainer/core/workout/rows';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import ChoiceGroup from '@/components/ui/ChoiceGroup';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

interface RowActionsProps {
  row: EditorRow;
  /** Counted from 1. */
  place: number;
  rowCount: number;
  onEdit: (edit: (rows: EditorRow[], row: EditorRow) => EditedRows) => void;
}

export default function RowActions({ row, place, rowCount, onEdit }: RowActionsProps) {
  const { t } = useTranslation();
  const [showsRounds, setShowsRounds] = useState(false);
  const describePlace = (at: number) => t('editor.place', { place: at, total: rowCount });

  function move(by: 1 | -1) {
    onEdit((rows, moving) => moveRow(rows, moving, by));
    // A browser reads out the status below by itself.
    AccessibilityInfo.announceForAccessibility(describePlace(place + by));
  }

  return (
    <>
      {row.isSet && (
        <Row>
          <Button
            small
            variant="secondary"
            label={t('editor.addToSet')}
            onPress={() => onEdit((rows, set) => replaceRow(rows, withExtraStep(set)))}
            style={styles.wide}
          />
          <Button
            small
            variant="secondary"
            label={t('editor.changeOneRound')}
            aria-expanded={showsRounds}
            onPress={() => setShowsRounds(!showsRounds)}
            style={styles.wide}
          />
        </Row>
      )}
      {showsRounds && (
        <ChoiceGroup
          label={t('editor.whichRound')}
          options={Array.from({ length: row.rounds }, (_, value) => ({
            value,
            label: String(value + 1),
          }))}
          value={-1}
          onChange={(round) => onEdit((rows, set) => separateRound(rows, set, round))}
        />
      )}
      <Row wrap gap="xs">
        <IconButton
          icon={ArrowUp}
          label={t('editor.moveUp')}
          disabled={place === 1}
          onPress={() => move(-1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('editor.moveDown')}
          disabled={place === rowCount}
          onPress={() => move(1)}
        />
        <View role="status" style={styles.place}>
          <Text variant="caption" centered>
            {describePlace(place)}
          </Text>
        </View>
        {!row.isSet && (
          <IconButton
            icon={Repeat}
            label={t('editor.repeat')}
            onPress={() => onEdit((rows, lone) => replaceRow(rows, repeated(lone)))}
          />
        )}
        <IconButton
          icon={Copy}
          label={t('editor.duplicate')}
          onPress={() => onEdit(duplicateRow)}
        />
        <IconButton
          icon={Trash}
          tone="danger"
          label={t('editor.remove')}
          onPress={() => onEdit(removeRow)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, flexShrink: 1 },
  place: { flexGrow: 1, alignItems: 'flex-start', paddingLeft: 4 },
});
