import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Sprite, type SpriteName} from '../../../components/Sprite';
import {useRefresh} from '../../../context/useSyncStatus';
import {spacing} from '../../../theme/metrics';
import type {ColorName} from '../../../theme/palette';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import {useSyncSummary, type SyncPhase} from './useSyncSummary';

const appearanceByPhase: Record<
  SyncPhase,
  {icon: IconName; color: ColorName; scene: SpriteName}
> = {
  synced: {icon: 'check', color: 'success', scene: 'sceneSynced'},
  syncing: {icon: 'sync', color: 'accent', scene: 'sceneRecords'},
  waiting: {icon: 'clock', color: 'warning', scene: 'sceneRecords'},
  offline: {icon: 'offline', color: 'warning', scene: 'sceneOffline'},
  error: {icon: 'warning', color: 'warning', scene: 'sceneOffline'},
  attention: {icon: 'warning', color: 'error', scene: 'sceneError'},
};

/** A scene while the queue is empty, and a compact card above its items otherwise. */
export function SyncStatusCard({
  isQueueEmpty,
}: {
  isQueueEmpty: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {phase, title, message, lastSyncedText} = useSyncSummary();
  const {isRefreshing, refresh} = useRefresh();
  const {icon, color, scene} = appearanceByPhase[phase];
  useAnnouncement(isRefreshing ? null : title);

  const text = (
    <View style={[styles.textColumn, !isQueueEmpty && styles.besideIcon]}>
      <AppText role="heading" variant="heading" isCentered={isQueueEmpty}>
        {title}
      </AppText>
      {message !== null && (
        <AppText
          variant={isQueueEmpty ? 'body' : 'caption'}
          isCentered={isQueueEmpty}>
          {message}
        </AppText>
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered={isQueueEmpty}>
        {lastSyncedText}
      </AppText>
    </View>
  );

  return (
    <Card>
      {isQueueEmpty ? (
        <View style={styles.scene}>
          <Sprite name={scene} />
          {text}
        </View>
      ) : (
        <View style={styles.row}>
          <Icon name={icon} color={color} />
          {text}
        </View>
      )}
      <Button
        label={t('sync.syncNow')}
        icon="sync"
        variant={isQueueEmpty ? 'primary' : 'secondary'}
        size={isQueueEmpty ? 'large' : 'small'}
        isBusy={isRefreshing}
        isDisabled={phase === 'offline'}
        onPress={refresh}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  textColumn: {gap: spacing.xs},
  besideIcon: {flex: 1},
});
