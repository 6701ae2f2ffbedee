import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import FullPageNotice from '@/components/shell/FullPageNotice';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';

type Screens = typeof import('./index');

// Not `React.lazy`: it holds a screen back for 300 ms, and never tries a failed load again.
const useScreens = create<{ screens?: Screens; hasFailed?: boolean }>(() => ({}));

export function loadScreens() {
  useScreens.setState({ hasFailed: false });
  import('./index').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ hasFailed: true }),
  );
}

function Waiting() {
  const { t } = useTranslation();
  const hasFailed = useScreens((state) => state.hasFailed);
  useEffect(loadScreens, []);
  return hasFailed ? (
    <FullPageNotice
      icon={CloudOff}
      title={t('common.notLoaded.title')}
      message={t('common.notLoaded.message')}
      action={{ label: t('common.retry'), onPress: loadScreens }}
    />
  ) : (
    <Screen>
      <Skeleton />
    </Screen>
  );
}

/** The route for one of the screens that are loaded after the first has been shown. */
export const laterScreen = (name: keyof Screens) =>
  function LaterScreen() {
    const Shown = useScreens(({ screens }) => screens?.[name] ?? Waiting);
    return <Shown />;
  };
