import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../context/useIsOnline';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function OfflineStrip(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" style={styles.strip}>
      <Icon name="offline" color="warning" size={12} />
      <AppText variant="small" color="warning" style={styles.message}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.warningSurface,
  },
  message: {flexShrink: 1},
}));
