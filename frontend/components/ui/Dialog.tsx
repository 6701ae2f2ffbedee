import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, PALETTE, SIZE } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';
import Button, { type ButtonProps } from './Button';
import Card from './Card';
import Text from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** The first is the safe or main choice. */
  actions: ButtonProps[];
  /** Escape, or Android's back button. */
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. It stands in for `Alert`, which does nothing on desktop. */
export default function Dialog({ title, message, actions, onClose, children }: DialogProps) {
  const isShort = useIsShort();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <SafeAreaView style={[styles.frame, isShort && styles.wideFrame]}>
            <Card>
              <Text variant="title" level={2}>
                {title}
              </Text>
              {message !== undefined && <Text tone="muted">{message}</Text>}
              {children}
              <View style={[styles.actions, isShort && styles.inRow]}>
                {actions.map(({ variant, ...action }, index) => (
                  <Button
                    key={action.label}
                    testID={index === 0 ? 'confirm' : undefined}
                    variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                    style={isShort && styles.sharing}
                    {...action}
                  />
                ))}
              </View>
            </Card>
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PALETTE.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.md },
  frame: { width: '100%', maxWidth: SIZE.form },
  wideFrame: { maxWidth: 620 },
  actions: { gap: GAP.sm },
  inRow: { flexDirection: 'row', flexWrap: 'wrap' },
  sharing: { flexGrow: 1 },
});
