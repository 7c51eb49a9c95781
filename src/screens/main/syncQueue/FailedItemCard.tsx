import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button, type ButtonProps} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CategoryBadge} from '../../../components/CategoryBadge';
import type {FailedItem} from '../../../services/outbox/syncQueueItems';
import {spacing} from '../../../theme/metrics';

interface FailedItemCardProps {
  item: FailedItem;
  title: string;
  message: string;
  /** The first is the suggested one. */
  buttons: ButtonProps[];
  children: ReactNode;
}

/** The layout of every failed write: what happened, the record's versions, and the choices. */
export function FailedItemCard({
  item,
  title,
  message,
  buttons,
  children,
}: FailedItemCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.reasonRow}>
        <CategoryBadge categoryId={item.record.categoryId} size={48} />
        <View style={styles.reason}>
          <AppText role="heading" variant="bodyStrong" color="error">
            {title}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children}
      <View style={styles.buttons}>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            size="small"
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.button}
            {...button}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.md, marginBottom: spacing.sm},
  reasonRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  reason: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
