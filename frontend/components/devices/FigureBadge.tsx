import { useTranslation } from 'react-i18next';
import Badge from '@/components/ui/Badge';
import { useLiveReading } from '@/hooks/useLiveReading';
import { ROLE_ICONS, type Figure } from './looks';

interface FigureBadgeProps {
  deviceId: string;
  figure: Figure;
}

/** Names what a device measures, until it has a reading to show. */
export default function FigureBadge({ deviceId, figure: { role, metric } }: FigureBadgeProps) {
  const { t } = useTranslation();
  const value = useLiveReading(deviceId, metric);
  const label =
    value === null ? t(`devices.capability.${role}`) : `${value} ${t(`devices.unit.${role}`)}`;
  return <Badge icon={ROLE_ICONS[role]} label={label} />;
}
