import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../theme/metrics';
import {useAnnouncement} from '../utils/useAnnouncement';
import {AppText} from './AppText';

export interface FormFieldProps {
  label: string;
  /** Replaces `hint` while present. */
  error?: string;
  hint?: string;
  counter?: {count: number; limit: number};
  style?: StyleProp<ViewStyle>;
}

/** The label, counter, hint and error around a control. */
export function FormField({
  label,
  error,
  hint,
  counter,
  style,
  children,
}: FormFieldProps & {children: ReactNode}): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText
            variant="tag"
            color={counter.count > counter.limit ? 'error' : 'textSecondary'}>
            {`${counter.count} / ${counter.limit}`}
          </AppText>
        )}
      </View>
      {children}
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
});
