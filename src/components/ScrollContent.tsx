import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {spacing} from '../theme/metrics';

/** A screen's scrolling column of cards. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & {ref?: Ref<ScrollView>}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.md},
});
