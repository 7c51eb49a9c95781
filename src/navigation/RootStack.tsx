import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {PasswordSignInScreen} from '../screens/auth/PasswordSignInScreen';
import {RecoverAccountScreen} from '../screens/auth/RecoverAccountScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {ChangePasswordScreen} from '../screens/main/account/ChangePasswordScreen';
import {DeleteAccountScreen} from '../screens/main/account/DeleteAccountScreen';
import {NewRecoveryCodeScreen} from '../screens/main/account/NewRecoveryCodeScreen';
import {AchievementDetailScreen} from '../screens/main/achievementDetail/AchievementDetailScreen';
import {ExportScreen} from '../screens/main/export/ExportScreen';
import {LicensesScreen} from '../screens/main/licenses/LicensesScreen';
import {LocationPrimerScreen} from '../screens/main/locationPrimer/LocationPrimerScreen';
import {EditRecordScreen} from '../screens/main/recordForm/EditRecordScreen';
import {NewRecordScreen} from '../screens/main/recordForm/NewRecordScreen';
import {SyncQueueScreen} from '../screens/main/syncQueue/SyncQueueScreen';
import {MainTabs} from './MainTabs';
import type {StackRoutes} from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

interface RootStackProps {
  isSignedIn: boolean;
  isPrimerShown: boolean;
}

// With inline requires, getComponent evaluates a screen's modules when it first opens.
export function RootStack({
  isSignedIn,
  isPrimerShown,
}: RootStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {!isSignedIn && (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen
            name="PasswordSignIn"
            getComponent={() => PasswordSignInScreen}
          />
          <Stack.Screen
            name="RecoverAccount"
            getComponent={() => RecoverAccountScreen}
          />
        </>
      )}
      {isSignedIn && !isPrimerShown && (
        <Stack.Screen
          name="LocationPrimer"
          getComponent={() => LocationPrimerScreen}
        />
      )}
      {isSignedIn && isPrimerShown && (
        <>
          <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
          <Stack.Screen
            name="AchievementDetail"
            getComponent={() => AchievementDetailScreen}
          />
          <Stack.Screen name="NewRecord" getComponent={() => NewRecordScreen} />
          <Stack.Screen
            name="EditRecord"
            getComponent={() => EditRecordScreen}
          />
          <Stack.Screen name="SyncQueue" getComponent={() => SyncQueueScreen} />
          <Stack.Screen
            name="ChangePassword"
            getComponent={() => ChangePasswordScreen}
          />
          <Stack.Screen
            name="NewRecoveryCode"
            getComponent={() => NewRecoveryCodeScreen}
          />
          <Stack.Screen
            name="DeleteAccount"
            getComponent={() => DeleteAccountScreen}
          />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
