import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/ui/Row';
import Stat from '@/components/ui/Stat';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, TONES } from '@/constants/Theme';
import { useLiveReading } from '@/hooks/useLiveReading';
import { formatFigure } from '@/utils/format';
import { ROLE_ICONS, type Figure } from './looks';

interface FigureTileProps {
  deviceId: string;
  figure: Figure;
  isInUse: boolean;
}

/** One live reading of a paired device, and whether rides take it from there. */
export default function FigureTile({ deviceId, figure, isInUse }: FigureTileProps) {
  const { t } = useTranslation();
  const value = useLiveReading(deviceId, figure.metric);
  const Glyph = ROLE_ICONS[figure.role];
  const tone = isInUse ? 'accent' : 'muted';
  return (
    <View style={styles.tile}>
      <Row gap="xs">
        <Glyph size={14} color={TONES[tone]} strokeWidth={2.5} />
        <Text variant="caption" tone={tone} style={styles.use}>
          {t(isInUse ? 'devices.inUse' : 'devices.notInUse')}
        </Text>
      </Row>
      <Stat
        testID={`reading-${figure.role}`}
        label={t(`devices.capability.${figure.role}`)}
        value={formatFigure(value)}
        unit={t(`devices.unit.${figure.role}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: GAP.xs,
    padding: 12,
    borderRadius: CORNER.input,
    backgroundColor: PALETTE.screen,
  },
  use: { fontSize: 12, flexShrink: 1 },
});
