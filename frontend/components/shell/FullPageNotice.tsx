import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import { GAP, PALETTE } from '@/constants/Theme';

interface FullPageNoticeProps extends ComponentProps<typeof EmptyState> {
  children?: ReactNode;
}

export default function FullPageNotice({ children, ...notice }: FullPageNoticeProps) {
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centre}>
      <EmptyState {...notice} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: PALETTE.screen },
  centre: { flexGrow: 1, justifyContent: 'center', padding: GAP.lg },
});
