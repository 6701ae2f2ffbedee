import type { GenerateRequest } from '@smart-trainer/core/account/coach';
import type { Profile } from '@smart-trainer/core/account/profile';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { router, useNavigation } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import { GAP } from '@/constants/Theme';
import { useAllowance } from '@/hooks/useAllowance';
import { useHasPro } from '@/hooks/usePro';
import { cancelCall, generateWorkout, isUnanswered } from '@/services/coach';
import { startBlank } from '@/services/editor/actions';
import { setChoices } from '@/services/editor/drafts';
import { BUILD, isWaiting, useEditor } from '@/stores/editor';
import { showToast } from '@/stores/feedback';
import ChoicesCard from './ChoicesCard';
import CoachCallNotice from './CoachCallNotice';
import DraftList from './DraftList';
import PromptCard from './PromptCard';

interface BuildFormProps {
  profile: Profile;
}

export default function BuildForm({ profile }: BuildFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPro = useHasPro();
  const choices = useEditor((editor) => editor.choices);
  const call = useEditor((editor) => editor.calls[BUILD]);
  const {
    focus = profile.focus,
    minutes = profile.defaultMinutes,
    tier = hasPro ? 'pro' : 'free',
    prompt = t('build.suggestion', { minutes, focus: t(`common.focus.${focus}`) }),
  } = choices;
  const request = { prompt, focus, minutes, tier };
  const allowance = useAllowance(tier === 'pro' ? 'createdUsed' : 'freeCreatedUsed');
  const needsPro = tier === 'pro' && !hasPro;
  const isSpent = allowance.used >= allowance.limit && !isUnanswered(choices.ticket, request);
  const waiting = isWaiting(call);

  function choose(change: Partial<GenerateRequest>) {
    if (waiting) return;
    cancelCall(BUILD);
    void setChoices({ ...choices, ...change });
  }

  async function generate() {
    const id = await generateWorkout(request);
    if (id && navigation.isFocused()) router.replace(`/workout/${id}`);
    else if (id) showToast(t('build.ready'));
  }

  const notice = needsPro ? (
    <Banner tone="pro" icon={Crown} message={t('build.needsPro')} />
  ) : isSpent && !waiting ? (
    <Banner
      tone="warning"
      title={t('pro.credits.reset')}
      message={t(`build.spent.${tier}`, allowance)}
    />
  ) : (
    <CoachCallNotice call={call} onRetry={() => void generate()} />
  );

  const footer = (
    <>
      {notice}
      <Row style={styles.actions}>
        <Button
          variant="secondary"
          label={t(waiting ? 'common.cancel' : 'build.blank')}
          testID={waiting ? undefined : 'start-blank'}
          onPress={() => (waiting ? cancelCall(BUILD) : router.replace(`/workout/${startBlank()}`))}
          style={styles.button}
        />
        {needsPro ? (
          <Button
            variant="pro"
            icon={Crown}
            label={t('build.seePro')}
            onPress={() => router.push('/paywall')}
            style={styles.button}
          />
        ) : (
          <Button
            icon={Sparkles}
            label={t('build.generate')}
            testID="generate"
            busy={waiting}
            disabled={(isSpent && !waiting) || prompt.length > WORKOUT_LIMITS.promptLength}
            onPress={() => void generate()}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen title={t('build.title')} backTo="/" footer={footer}>
      <Columns
        first={
          <PromptCard
            prompt={prompt}
            isSuggested={choices.prompt === undefined}
            readOnly={waiting}
            onChange={(typed) => choose({ prompt: typed })}
          />
        }
        second={<ChoicesCard request={request} allowance={allowance} onChange={choose} />}
      />
      <DraftList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'flex-end', width: '100%', maxWidth: 440 },
  button: { flex: 1, minHeight: 48, paddingHorizontal: GAP.sm },
});
