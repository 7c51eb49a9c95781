import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Progress} from '../domain/rules';
import {textVariants} from '../theme/typography';
import {AppText} from './AppText';

/** A large "12 / 59". The view around it carries the label for screen readers. */
export function Counter({current, target}: Progress): ReactElement {
  return (
    <AppText
      variant="heading"
      color="textSecondary"
      maxFontSizeMultiplier={1}
      style={styles.counter}>
      <AppText variant="display" maxFontSizeMultiplier={1}>
        {current}
      </AppText>
      {` / ${target}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: {lineHeight: textVariants.display.lineHeight},
});
