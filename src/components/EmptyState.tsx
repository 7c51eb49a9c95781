import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Sprite, type SpriteName} from './Sprite';

interface EmptyStateProps {
  scene: SpriteName;
  message: string;
  title?: string;
  action?: ButtonProps;
}

/** An empty or error state: a scene, one sentence and one action. */
export function EmptyState({
  scene,
  message,
  title,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Sprite name={scene} />
      {title !== undefined && (
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  action: {minWidth: 200, marginTop: spacing.sm},
});
