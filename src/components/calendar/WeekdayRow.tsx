import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayRow(): ReactElement {
  const {t} = useTranslation();
  const initials = [...t('recordForm.calendar.weekdayInitials')];
  return (
    <View aria-hidden style={styles.row}>
      {initials.map((initial, index) => (
        <AppText
          key={index}
          variant="tag"
          color="textSecondary"
          isCentered
          style={styles.initial}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: spacing.xs},
  initial: {flex: 1},
});
