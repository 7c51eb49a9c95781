import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {useSyncQueue} from '../../../context/useSyncQueue';
import {spacing} from '../../../theme/metrics';
import {useAnnouncement} from '../../../utils/useAnnouncement';

/** Leads to the sync queue while a write has failed. It does not scroll, because the record may be far down the list. */
export function FailureNotice(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const failedItems = useSyncQueue().filter(({status}) => status !== 'pending');
  const title = t('records.failure.title', {count: failedItems.length});
  useAnnouncement(failedItems.length > 0 ? title : null);

  if (failedItems.length === 0) {
    return null;
  }
  const hasFailedDelete = failedItems.some(({action}) => action === 'delete');
  return (
    <FlatPressable
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.notice}>
      <Icon name="warning" color="error" />
      <View style={styles.textColumn}>
        <AppText variant="label" color="error">
          {title}
        </AppText>
        <AppText variant="small">
          {t(
            `records.failure.${hasFailedDelete ? 'deleteMessage' : 'message'}`,
          )}
        </AppText>
      </View>
      <Icon name="forward" color="error" size={12} />
    </FlatPressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorSurface,
  },
  textColumn: {flex: 1, gap: 2},
}));
