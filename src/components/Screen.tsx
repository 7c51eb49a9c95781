import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/metrics';
import {OfflineStrip} from './OfflineStrip';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps {
  /** Omitted on screens that draw their own top, such as sign-in. */
  header?: ScreenHeaderProps;
  /** True inside the tabs, where the tab bar keeps the content clear of the home bar. */
  isTab?: boolean;
  /** Actions pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Usually a `ScrollContent` or a list. */
  children: ReactNode;
}

export function Screen({
  header,
  isTab = false,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header && <ScreenHeader hasBackButton={!isTab} {...header} />}
        {isTab && <OfflineStrip />}
        <View style={styles.screen}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  footer: {gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm},
}));
