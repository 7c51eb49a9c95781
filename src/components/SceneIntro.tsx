import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Sprite, type SpriteName} from './Sprite';

const MIN_WINDOW_HEIGHT_FOR_SCENE = 700;

interface SceneIntroProps {
  scene: SpriteName;
  title?: string;
  message?: string;
}

/** The top of an account screen. A short phone omits the scene to leave room for the controls. */
export function SceneIntro({
  scene,
  title,
  message,
}: SceneIntroProps): ReactElement | null {
  const hasScene = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_SCENE;
  if (!hasScene && title === undefined && message === undefined) {
    return null;
  }
  return (
    <View style={styles.intro}>
      {hasScene && <Sprite name={scene} />}
      {title !== undefined && (
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
      )}
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: spacing.sm, padding: spacing.xs},
});
