import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Divider} from './Divider';

export function GroupTitle({title}: {title: string}): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}>
      {title}
    </AppText>
  );
}

interface SettingsGroupProps {
  title?: string;
  /** Rows, which get a divider between each two. */
  children: ReactNode;
}

export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <GroupTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {padding: spacing.xs, paddingBottom: spacing.sm},
  card: {gap: 0, paddingVertical: spacing.xs},
});
