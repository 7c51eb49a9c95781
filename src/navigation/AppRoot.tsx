import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useTheme} from '@rneui/themed';
import {useMemo, type ReactElement} from 'react';
import {usePreferences} from '../context/usePreferences';
import {useSession} from '../context/useSession';
import {RecoveryCodeScreen} from '../screens/auth/RecoveryCodeScreen';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {StorageErrorScreen} from '../screens/launch/StorageErrorScreen';
import {DistrictCelebration} from '../screens/main/regions/DistrictCelebration';
import {UnlockOverlay} from '../screens/main/unlock/UnlockOverlay';
import {RootStack} from './RootStack';

const fixedDocumentTitle = {enabled: false};

export function AppRoot(): ReactElement {
  const session = useSession();
  const {isPrimerShown} = usePreferences();
  const navigationTheme = useNavigationTheme();

  if (session.status === 'restoring') {
    return <LaunchScreen />;
  }
  if (session.status === 'storageError') {
    return <StorageErrorScreen />;
  }

  const isSignedIn = session.status === 'signedIn';
  const recoveryCode = isSignedIn ? session.pendingRecoveryCode : null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={fixedDocumentTitle}>
      <RootStack isSignedIn={isSignedIn} isPrimerShown={isPrimerShown} />
      {recoveryCode !== null && (
        <RecoveryCodeScreen recoveryCode={recoveryCode} />
      )}
      {isSignedIn && isPrimerShown && recoveryCode === null && (
        <>
          <DistrictCelebration />
          <UnlockOverlay />
        </>
      )}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const {
    mode,
    colors: {background},
  } = useTheme().theme;
  return useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
  }, [mode, background]);
}
