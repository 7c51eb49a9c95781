import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {RecordFields} from '../domain/types';

export type TabRoutes = {
  Book: undefined;
  Regions: undefined;
  Records: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  PasswordSignIn: undefined;
  RecoverAccount: {loginId: string};

  LocationPrimer: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AchievementDetail: {achievementId: string};
  NewRecord: {initialFields: Partial<RecordFields>} | undefined;
  EditRecord: {recordId: string};
  /** `recordId` is listed first. */
  SyncQueue: {recordId: string} | undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  DeleteAccount: undefined;
  Export: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
