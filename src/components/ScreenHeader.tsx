import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {pixelUnit, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = false,
  accessory,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={[styles.row, hasBackButton && styles.rowWithBackButton]}>
        {hasBackButton && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          color="accent"
          maxFontSizeMultiplier={1}
          style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: pixelUnit,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 54,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  rowWithBackButton: {paddingLeft: spacing.xs, gap: 0},
  title: {flex: 1},
}));
