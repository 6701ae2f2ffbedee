import { workoutOf } from '@smart-trainer/core/workout/draft';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WorkoutThumbnail from '@/components/chart/WorkoutThumbnail';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { GAP } from '@/constants/Theme';
import { discardDraft } from '@/services/editor/actions';
import { allDrafts, DRAFT_DAYS, holdsWork } from '@/services/editor/drafts';
import { useEditor } from '@/stores/editor';
import { formatDate, formatDuration } from '@/utils/format';

const SHOWN_AT_FIRST = 3;

/** The way back to work that was left unsaved. */
export default function DraftList() {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const drafts = allDrafts(useEditor((editor) => editor.drafts))
    .filter(holdsWork)
    .sort((a, b) => b.touchedAt - a.touchedAt);
  const shown = showsAll ? drafts : drafts.slice(0, SHOWN_AT_FIRST);
  if (drafts.length === 0) return null;

  return (
    <View style={styles.list}>
      <Text variant="heading" level={2}>
        {t('build.drafts.title')}
      </Text>
      <Text variant="caption">{t('build.drafts.keptFor', { days: DRAFT_DAYS })}</Text>
      {shown.map((draft) => {
        const { id, name, intervals, durationSec, saved } = workoutOf(draft);
        return (
          <ListRow
            key={id}
            testID="draft-row"
            title={name || draft.base.name}
            subtitle={t(saved ? 'build.drafts.edited' : 'build.drafts.new', {
              duration: formatDuration(durationSec),
              day: formatDate(new Date(draft.touchedAt), 'day'),
            })}
            leading={<WorkoutThumbnail intervals={intervals} />}
            trailing={
              <IconButton
                icon={Trash}
                tone="muted"
                label={t('build.drafts.discard', { name })}
                onPress={() => void discardDraft(draft)}
              />
            }
            onPress={() => router.replace(`/workout/${id}`)}
          />
        );
      })}
      {shown.length < drafts.length && (
        <Button
          small
          variant="quiet"
          label={t('build.drafts.showAll', { total: drafts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.sm } });
