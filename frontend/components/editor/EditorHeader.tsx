import { endTyping, rename } from '@smart-trainer/core/workout/draft';
import type { DraftStatus } from '@smart-trainer/core/workout/draftMerge';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DeviceChip from '@/components/devices/DeviceChip';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE, SIZE, TYPE } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';
import { updateDraft } from '@/services/editor/drafts';
import { goBack } from '@/utils/navigation';

interface EditorHeaderProps {
  draftId: string;
  name: string;
  status: DraftStatus;
}

/** The title is the workout's name, and is typed in place. */
export default memo(function EditorHeader({ draftId, name, status }: EditorHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isFocused, setFocused] = useState(false);
  const isWide = useIsWide();
  const isNameless = name.trim() === '';
  return (
    <Row style={[styles.header, { paddingTop: top + 12 }]}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        testID="back"
        onPress={() => goBack(status === 'new' ? '/' : '/library')}
      />
      <View style={styles.title}>
        <Text
          variant="label"
          level={1}
          tone={isNameless ? 'danger' : status === 'saved' ? 'success' : 'muted'}
          numberOfLines={1}
          testID="draft-status"
        >
          {t(`editor.status.${isNameless ? 'nameless' : status}`)}
        </Text>
        <TextInput
          aria-label={t('editor.name')}
          testID="workout-name"
          value={name}
          placeholder={t('editor.name')}
          placeholderTextColor={PALETTE.muted}
          maxLength={WORKOUT_LIMITS.nameLength}
          maxFontSizeMultiplier={1.3}
          keyboardAppearance="dark"
          enterKeyHint="done"
          selectTextOnFocus={name === t('editor.newName')}
          onChangeText={(typed) => void updateDraft(draftId, (old) => rename(old, typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            void updateDraft(draftId, endTyping);
          }}
          style={[styles.name, isFocused && styles.focused]}
        />
        <View aria-hidden style={styles.pencil}>
          <Pencil size={14} color={PALETTE.muted} />
        </View>
      </View>
      <DeviceChip compact={!isWide} />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: -GAP.xs },
  title: { flex: 1, maxWidth: SIZE.form, marginRight: 'auto' },
  // It reaches up behind the line above it, to be a thumb high without pushing the screen down.
  name: {
    ...TYPE.heading,
    minHeight: SIZE.touch,
    marginTop: -14,
    paddingTop: 14,
    paddingBottom: 0,
    paddingLeft: 0,
    paddingRight: 20,
    color: PALETTE.text,
    borderBottomWidth: 2,
    borderBottomColor: PALETTE.hairline,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderBottomColor: PALETTE.sky },
  pencil: { position: 'absolute', right: 0, bottom: 9, pointerEvents: 'none' },
});
