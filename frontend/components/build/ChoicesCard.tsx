import type { GenerateRequest } from '@smart-trainer/core/account/coach';
import { PROFILE_LIMITS } from '@smart-trainer/core/account/limits';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FocusChoice from '@/components/profile/FocusChoice';
import Card from '@/components/ui/Card';
import ChoiceGroup from '@/components/ui/ChoiceGroup';
import Row from '@/components/ui/Row';
import Stepper from '@/components/ui/Stepper';
import Text from '@/components/ui/Text';
import { formatDuration } from '@/utils/format';

interface ChoicesCardProps {
  request: GenerateRequest;
  allowance: { used: number; limit: number };
  onChange: (change: Partial<GenerateRequest>) => void;
}

export default function ChoicesCard({ request, allowance, onChange }: ChoicesCardProps) {
  const { t } = useTranslation();
  const { focus, minutes, tier } = request;
  return (
    <Card>
      <FocusChoice value={focus} onChange={(chosen) => onChange({ focus: chosen })} />
      <Row spread wrap>
        <Text variant="field">{t('build.duration')}</Text>
        <View style={styles.stepper}>
          <Stepper
            label={t('build.duration')}
            value={minutes}
            range={PROFILE_LIMITS.defaultMinutes}
            step={5}
            onChange={(chosen) => onChange({ minutes: chosen })}
          >
            <Text variant="heading" role="status" testID="minutes" centered>
              {formatDuration(minutes * 60)}
            </Text>
          </Stepper>
        </View>
      </Row>
      <Row style={styles.tier}>
        <ChoiceGroup
          label={t('build.tier.label')}
          options={[
            { value: 'free', label: t('build.tier.free') },
            { value: 'pro', label: t('build.tier.pro'), icon: Crown, tone: 'pro' },
          ]}
          value={tier}
          onChange={(chosen) => onChange({ tier: chosen })}
        />
        <Text variant="caption" testID="generations-used" style={styles.used}>
          {t(`build.used.${tier}`, allowance)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 216 },
  tier: { alignItems: 'flex-end' },
  used: { flex: 1, textAlign: 'right', paddingBottom: 4 },
});
