import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {RaisedPressable} from '../../components/RaisedPressable';
import {Spinner} from '../../components/Spinner';
import type {User} from '../../services/schemas';
import type {ColorName, Palette} from '../../theme/palette';
import {ProviderLogo} from './ProviderLogo';

type SignInMethod = User['authProvider'];

interface ButtonColors {
  fill: string;
  edge: string;
  label: string;
  logo?: string;
  border?: string;
  spinner: ColorName;
}

/** Each provider's guidelines prescribe its fill, label and logo colours. */
function getButtonColors(
  method: SignInMethod,
  palette: Palette,
  isDark: boolean,
): ButtonColors {
  switch (method) {
    case 'kakao':
      return {
        fill: '#fee500',
        edge: '#d6bd00',
        label: 'rgba(0, 0, 0, 0.85)',
        logo: '#000000',
        spinner: 'outline',
      };
    case 'google':
      return isDark
        ? {
            fill: '#131314',
            edge: '#3c4043',
            label: '#e3e3e3',
            border: '#8e918f',
            spinner: 'text',
          }
        : {fill: '#ffffff', edge: '#dadce0', label: '#1f1f1f', spinner: 'text'};
    case 'apple':
      return isDark
        ? {
            fill: '#ffffff',
            edge: '#c7c7cc',
            label: '#000000',
            spinner: 'outline',
          }
        : {
            fill: '#000000',
            edge: '#3a3a3c',
            label: '#ffffff',
            spinner: 'textOnFill',
          };
    case 'password':
      return {
        fill: palette.primary,
        edge: palette.primaryEdge,
        label: palette.textOnFill,
        spinner: 'textOnFill',
      };
  }
}

interface SignInButtonProps {
  method: SignInMethod;
  /** The method whose sign-in is in progress. Every button ignores presses meanwhile. */
  activeMethod: SignInMethod | null;
  onPress: () => void;
}

export function SignInButton({
  method,
  activeMethod,
  onPress,
}: SignInButtonProps): ReactElement {
  const {t} = useTranslation();
  const {theme} = useTheme();
  const colors = getButtonColors(method, theme.colors, theme.mode === 'dark');
  const label = t(`auth.methods.${method}`);
  const isBusy = method === activeMethod;
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={activeMethod !== null}
      onPress={() => onPress()}
      fillColor={colors.fill}
      edgeColor={colors.edge}
      borderColor={colors.border}
      faceStyle={styles.face}>
      <View style={styles.logo}>
        {method === 'password' ? (
          <Icon name="key" color="textOnFill" />
        ) : (
          <ProviderLogo provider={method} color={colors.logo ?? colors.label} />
        )}
      </View>
      {isBusy ? (
        <Spinner color={colors.spinner} />
      ) : (
        <AppText variant="bodyStrong" isCentered style={{color: colors.label}}>
          {label}
        </AppText>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {paddingHorizontal: 42},
  logo: {
    position: 'absolute',
    top: 0,
    bottom: 4,
    left: 14,
    width: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
