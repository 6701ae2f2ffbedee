import type { Reading } from '@smart-trainer/core/typedText';
import { INTERVAL_KINDS, WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import {
  nudgeDuration,
  nudgeTarget,
  setField,
  typeInto,
} from '@smart-trainer/core/workout/rowFields';
import type { RowStep, StepField } from '@smart-trainer/core/workout/rows';
import {
  readCadence,
  readDuration,
  readTarget,
  wattsRange,
} from '@smart-trainer/core/workout/typedValues';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import ChoiceGroup from '@/components/ui/ChoiceGroup';
import Row from '@/components/ui/Row';
import { CORNER, GAP } from '@/constants/Theme';
import { formatClock, formatDuration } from '@/utils/format';
import { formatWatts } from './describe';
import ValueField from './ValueField';

interface StepFieldsProps {
  step: RowStep;
  /** Names the group of fields for a screen reader. */
  label: string;
  ftpWatts: number;
  onChange: (change: (step: RowStep) => RowStep, gesture?: string) => void;
  onDone: () => void;
  /** Buttons for the step's place in its set. */
  children?: ReactNode;
}

const { intervalSec, targetPct, cadenceRpm } = WORKOUT_LIMITS;

export default function StepFields({
  step,
  label,
  ftpWatts,
  onChange,
  onDone,
  children,
}: StepFieldsProps) {
  const { t } = useTranslation();
  const [showsKinds, setShowsKinds] = useState(false);
  const kind = t(`common.kind.${step.kind}`);

  const typing = (field: StepField, read: (text: string) => Reading) => ({
    typed: step.typed?.[field],
    onType: (text: string) => onChange((old) => typeInto(old, field, text, read(text)), field),
    onDone,
  });
  const nudging = (field: 'durationSec' | 'targetPct', nudge: typeof nudgeTarget) => (by: 1 | -1) =>
    onChange((old) => setField(old, field, nudge(old[field], by)));

  return (
    <View role="group" aria-label={label} style={styles.step}>
      <Row wrap style={styles.line}>
        <ValueField
          label={t('editor.duration')}
          text={formatClock(step.durationSec)}
          hint={formatDuration(step.durationSec)}
          rule={t('editor.rule.duration', {
            min: formatDuration(intervalSec.min),
            max: formatDuration(intervalSec.max),
          })}
          {...typing('durationSec', readDuration)}
          onNudge={nudging('durationSec', nudgeDuration)}
        />
        <ValueField
          label={t('editor.target')}
          text={t('common.percent', { percent: Number(step.targetPct.toFixed(1)) })}
          hint={formatWatts(step, ftpWatts)}
          rule={t('editor.rule.target', { percent: targetPct, watts: wattsRange(ftpWatts) })}
          {...typing('targetPct', (text) => readTarget(text, ftpWatts))}
          onNudge={nudging('targetPct', nudgeTarget)}
        />
      </Row>
      <Row wrap style={styles.line}>
        <Chip
          icon={ChevronDown}
          label={kind}
          aria-label={t('editor.kindIs', { kind })}
          aria-expanded={showsKinds}
          onPress={() => setShowsKinds(!showsKinds)}
          style={styles.kind}
        />
        <ValueField
          labelInside
          label={t('editor.cadence')}
          text={step.cadenceRpm == null ? '' : t('editor.rpm', { rpm: step.cadenceRpm })}
          rule={t('editor.rule.cadence', cadenceRpm)}
          inputMode="numeric"
          {...typing('cadenceRpm', readCadence)}
        />
        {children}
      </Row>
      {showsKinds && (
        <ChoiceGroup
          label={t('editor.kind')}
          options={INTERVAL_KINDS.map((value) => ({ value, label: t(`common.kind.${value}`) }))}
          value={step.kind}
          onChange={(chosen) => {
            onChange((old) => ({ ...old, kind: chosen }));
            setShowsKinds(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: GAP.sm },
  line: { alignItems: 'flex-start' },
  kind: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row-reverse',
    minHeight: 48,
    paddingHorizontal: 0,
    borderRadius: CORNER.input,
  },
});
