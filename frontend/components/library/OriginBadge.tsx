import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { WorkoutOrigin } from '@smart-trainer/core/workout/limits';
import Badge from '@/components/ui/Badge';

interface OriginBadgeProps {
  origin: WorkoutOrigin;
  isLocked: boolean;
}

export default function OriginBadge({ origin, isLocked }: OriginBadgeProps) {
  const { t } = useTranslation();
  if (origin !== 'pro_coach') return <Badge label={t('library.badge.free')} />;
  return (
    <Badge
      tone="pro"
      icon={isLocked ? Lock : Crown}
      label={t(isLocked ? 'library.badge.locked' : 'library.badge.pro')}
    />
  );
}
