import '@/locales/i18n';
import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import UnfinishedRide from '@/components/ride/UnfinishedRide';
import QuestionHost from '@/components/ui/QuestionHost';
import ToastHost from '@/components/ui/ToastHost';
import { PALETTE } from '@/constants/Theme';
import { loadScreens } from '@/screens/later';
import { rememberDevices } from '@/services/bluetooth/rememberedDevices';
import { clock } from '@/services/clock';
import { restoreSession } from '@/services/session';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';

export { default as ErrorBoundary } from '@/components/shell/CrashScreen';

const FIRST_PAINT_MS = 100;

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: PALETTE.sky,
    background: PALETTE.screen,
    card: PALETTE.card,
    border: PALETTE.hairline,
  },
};

// Started before the first render, so that the device store opens while React sets up.
void restoreSession();
void rememberDevices();

function finishLaunch() {
  loadScreens();
  // When a guard turns the first address away, the router shows another screen but keeps that
  // address until its state next changes.
  router.setParams({});
}

export default function RootLayout() {
  const status = useSession((session) => session.status);
  const hasProfile = useRecords((records) => records.profile !== null);
  const isStarting = status === 'starting';
  useEffect(
    () => (isStarting ? undefined : clock.after(FIRST_PAINT_MS, finishLaunch)),
    [isStarting],
  );
  // Choosing a screen this early would lose the address that was reloaded.
  if (isStarting) return null;

  const isSignedIn = status === 'signedIn';
  const isReady = isSignedIn && hasProfile;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isReady}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="build" />
          <Stack.Screen name="workout/[id]" />
          <Stack.Screen name="devices" />
          <Stack.Screen name="ride" options={{ gestureEnabled: false }} />
          <Stack.Screen name="summary/[id]" />
          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile}>
          <Stack.Screen name="(auth)/onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
      </Stack>
      <UnfinishedRide />
      <QuestionHost />
      <ToastHost />
    </ThemeProvider>
  );
}
