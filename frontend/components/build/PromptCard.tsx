import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import TextField from '@/components/ui/TextField';

interface PromptCardProps {
  prompt: string;
  /** The prompt is our suggestion, which the first key replaces. */
  isSuggested: boolean;
  readOnly: boolean;
  onChange: (prompt: string) => void;
}

const { promptLength: max } = WORKOUT_LIMITS;

/** A long prompt is explained and not cut short, or a pasted workout would lose its end unseen. */
export default function PromptCard({ prompt, isSuggested, readOnly, onChange }: PromptCardProps) {
  const { t } = useTranslation();
  const { length } = prompt;
  return (
    <Card style={styles.card}>
      <TextField
        multiline
        autoFocus
        selectTextOnFocus={isSuggested}
        label={t('build.prompt')}
        placeholder={t('build.example')}
        hint={length > max * 0.8 ? t('build.length', { length, max }) : t('build.hint')}
        error={length > max ? t('build.tooLong', { count: length - max, max }) : undefined}
        testID="prompt"
        value={prompt}
        readOnly={readOnly}
        onChangeText={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
