import type { Ride } from '@smart-trainer/core/ride/schema';
import type { Summary } from '@smart-trainer/core/ride/summary';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Dialog from '@/components/ui/Dialog';
import { CORNER, PALETTE } from '@/constants/Theme';
import { useFileExport } from '@/hooks/useFileExport';
import { captureGraphic } from '@/services/shareGraphic';
import ShareCard, { CARD_SIZE } from './ShareCard';

interface ShareDialogProps {
  ride: Ride;
  summary: Summary;
  onClose: () => void;
}

const IMAGE_WIDTH_PX = 1080;
const ASPECT = CARD_SIZE.width / CARD_SIZE.height;
/** The preview shrinks to leave the title and buttons in view, but never to a stamp. */
const HEIGHT = { aroundPreview: 260, leastPreview: 200 };

export default function ShareDialog({ onClose, ...card }: ShareDialogProps) {
  const { t } = useTranslation();
  const { busy, run } = useFileExport();
  const [problem, setProblem] = useState<string | null>(null);
  const [previewWidth, setPreviewWidth] = useState(0);
  const { height } = useWindowDimensions();
  const maxWidth = ASPECT * Math.max(HEIGHT.leastPreview, height - HEIGHT.aroundPreview);
  const original = useRef<View>(null);

  async function share() {
    setProblem(null);
    setProblem(await run(() => captureGraphic(original.current, card.ride)));
  }

  const label = t(Platform.OS === 'web' ? 'uploads.share.download' : 'uploads.share.send');
  return (
    <Dialog
      title={t('uploads.share.open')}
      onClose={onClose}
      actions={[
        { label, busy, onPress: share },
        { label: t('common.close'), onPress: onClose },
      ]}
    >
      <View
        testID="share-preview"
        style={[styles.preview, { maxWidth }]}
        onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
      >
        {/* A capture has the screen's own density, so a full-size copy waits out of sight. */}
        <View aria-hidden style={styles.hidden}>
          <View ref={original} collapsable={false} style={styles.original}>
            <ShareCard {...card} width={IMAGE_WIDTH_PX / PixelRatio.get()} />
          </View>
        </View>
        <ShareCard {...card} width={previewWidth} />
      </View>
      {problem !== null && <Banner tone="danger" message={problem} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: ASPECT,
    borderRadius: CORNER.input,
    overflow: 'hidden',
  },
  hidden: { position: 'absolute', right: '100%' },
  original: { backgroundColor: PALETTE.screen },
});
