import { PROVIDER_NAMES, type Provider } from '@smart-trainer/core/account/uploads';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, type Tone } from '@/constants/Theme';

interface ProviderRowProps {
  provider: Provider;
  status: string;
  tone: Tone;
  /** Says more about the status. */
  detail?: string | null;
  /** Why the rider's last press did not work. */
  problem: string | null;
  testID: string;
  /** The row's buttons. */
  children: ReactNode;
}

export default function ProviderRow({
  provider,
  status,
  tone,
  detail,
  problem,
  testID,
  children,
}: ProviderRowProps) {
  return (
    <View testID={testID} style={styles.stack}>
      <Row wrap style={styles.row}>
        <Row style={styles.identity}>
          <IconTile icon={CloudUpload} tone={tone} />
          <View accessible role="status" aria-live="polite" style={styles.words}>
            <Text variant="strong">{PROVIDER_NAMES[provider]}</Text>
            <Text variant="caption" tone={tone}>
              {status}
            </Text>
          </View>
        </Row>
        <Row>{children}</Row>
      </Row>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {problem !== null && <Banner tone="warning" message={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.sm },
  row: { justifyContent: 'flex-end' },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 12 },
  words: { flex: 1, gap: 2 },
});
