import { RIDE_FORMATS, type RideFormat } from '@smart-trainer/core/export/formats';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { askToChoose } from '@/stores/feedback';

interface ExportAllButtonProps {
  count: number;
  busy: boolean;
  onChoose: (format: RideFormat) => void;
}

export default function ExportAllButton({ count, busy, onChoose }: ExportAllButtonProps) {
  const { t } = useTranslation();

  async function chooseFormat() {
    const choice = await askToChoose({
      title: t('export.all.title', { count }),
      message: t('export.all.message'),
      choices: [
        ...RIDE_FORMATS.map((id) => ({ id, label: t(`export.all.${id}`) })),
        { id: 'cancel', label: t('common.cancel'), variant: 'quiet' },
      ],
    });
    if (choice !== null && choice !== 'cancel') onChoose(choice);
  }

  return (
    <Button
      small
      icon={Download}
      label={t('export.all.button')}
      testID="export-all"
      busy={busy}
      onPress={chooseFormat}
    />
  );
}
