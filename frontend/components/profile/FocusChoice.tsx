import { useTranslation } from 'react-i18next';
import { FOCUSES, type Focus } from '@smart-trainer/core/account/limits';
import ChoiceGroup from '@/components/ui/ChoiceGroup';

interface FocusChoiceProps {
  value: Focus;
  onChange: (focus: Focus) => void;
}

export default function FocusChoice({ value, onChange }: FocusChoiceProps) {
  const { t } = useTranslation();
  const options = FOCUSES.map((focus) => ({ value: focus, label: t(`common.focus.${focus}`) }));
  return (
    <ChoiceGroup
      label={t('account.profile.focus')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
