import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';
import { goBack } from '@/utils/navigation';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** The small upper-case line over the title. */
  eyebrow?: string;
  /** Adds a back button. This is where it leads when there is no history, as after a reload. */
  backTo?: Href;
  /** Stands at the right. */
  action?: ReactNode;
}

export default function ScreenHeader({ title, eyebrow, backTo, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShort();
  const margin = isShort ? GAP.sm : GAP.md;
  return (
    <Column style={{ paddingTop: top + margin, paddingBottom: margin }}>
      <Row style={styles.row}>
        {backTo && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            testID="back"
            onPress={() => goBack(backTo)}
          />
        )}
        <View style={styles.words}>
          {eyebrow !== undefined && (
            <Text variant="label" numberOfLines={1}>
              {eyebrow}
            </Text>
          )}
          <Text variant={backTo || isShort ? 'title' : 'hero'} level={1} numberOfLines={2}>
            {title}
          </Text>
        </View>
        {action}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { gap: 12 }, words: { flex: 1, gap: 2 } });
