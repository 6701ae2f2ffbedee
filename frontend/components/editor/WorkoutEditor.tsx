import { clamp } from '@smart-trainer/core/range';
import { savesAsCopy, statusOf } from '@smart-trainer/core/workout/draftMerge';
import { plannedLoad } from '@smart-trainer/core/workout/load';
import { intervalsOf } from '@smart-trainer/core/workout/rows';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Screen from '@/components/ui/Screen';
import { GAP } from '@/constants/Theme';
import { useFtp } from '@/hooks/useFtp';
import { useIsWide } from '@/hooks/useIsWide';
import { useReveal } from '@/hooks/useReveal';
import { revertDraft } from '@/services/editor/actions';
import { isWaiting, useEditor, type KeptDraft } from '@/stores/editor';
import { useRecords } from '@/stores/records';
import CoachCard from './CoachCard';
import DraftExtras from './DraftExtras';
import EditorFooter from './EditorFooter';
import EditorHeader from './EditorHeader';
import Overview from './Overview';
import RowList from './RowList';
import ZoneTimes from './ZoneTimes';

interface WorkoutEditorProps {
  draft: KeptDraft;
}

/** With less room than this, as above a keyboard, the chart scrolls away with the list. */
const PINS_CHART_FROM = 480;
const CHART_HEIGHT = { min: 84, max: 180 };

/** By the display, since the room changes with the keyboard and a field that moves loses its focus. */
function isPhone() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < PINS_CHART_FROM;
}

export default function WorkoutEditor({ draft }: WorkoutEditorProps) {
  const { t } = useTranslation();
  const { id } = draft.base;
  const { past, present, future } = draft.history;
  const { rows } = present;
  const ftpWatts = useFtp();
  const isWide = useIsWide();
  const [room, setRoom] = useState(PINS_CHART_FROM);
  const saved = useRecords((records) => records.workouts.find((workout) => workout.id === id));
  const waiting = useEditor((editor) => isWaiting(editor.calls[id]));
  const status = statusOf(draft, saved);
  const intervals = useMemo(() => intervalsOf(rows), [rows]);
  const load = useMemo(() => plannedLoad(intervals, ftpWatts), [intervals, ftpWatts]);
  const { scrollRef, scrollProps, contentRef, openRowRef, onFieldsLayout } = useReveal(
    draft.openId,
    rows.findIndex((row) => row.id === draft.openId),
  );

  const chartHeight = Math.round(clamp(room * (isWide ? 0.18 : 0.13), CHART_HEIGHT));
  const overview = <Overview {...{ draft, intervals, load, ftpWatts, chartHeight }} />;
  const isPinned = room >= PINS_CHART_FROM;
  // On a phone held sideways, the coach's notes would be out of sight under the chart.
  const isCoachAside = isWide && !isPhone();
  const coach = <CoachCard draft={draft} ftpWatts={ftpWatts} folds={!isCoachAside} />;
  const afterRows = (
    <>
      <ZoneTimes load={load} />
      <DraftExtras draft={draft} status={status} disabled={waiting} />
    </>
  );

  return (
    <Screen
      scrolls={false}
      footer={
        <EditorFooter
          draftId={id}
          canUndo={past.length > 0}
          canRedo={future.length > 0}
          status={status}
          isWaiting={waiting}
        />
      }
    >
      <EditorHeader draftId={id} name={present.name} status={status} />
      {savesAsCopy(status) && (
        <Banner
          tone="warning"
          message={t(saved ? 'editor.changedElsewhere' : 'editor.deletedElsewhere')}
          action={saved && { label: t('editor.useTheirs'), onPress: () => revertDraft(id) }}
        />
      )}
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.body}>
        {isPinned && overview}
        <View style={styles.panes}>
          {isWide && (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.pane}>
              <View style={styles.stack}>
                {!isPinned && overview}
                {isCoachAside && coach}
                {afterRows}
              </View>
            </ScrollView>
          )}
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            style={styles.pane}
          >
            <View ref={contentRef} collapsable={false} style={styles.stack}>
              {!isWide && !isPinned && overview}
              {!isCoachAside && coach}
              <RowList {...{ draft, ftpWatts, openRowRef, onFieldsLayout }} disabled={waiting} />
              {!isWide && afterRows}
            </View>
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: GAP.sm },
  panes: { flex: 1, flexDirection: 'row', gap: GAP.md },
  pane: { flex: 1 },
  stack: { gap: GAP.sm, paddingBottom: GAP.md },
});
