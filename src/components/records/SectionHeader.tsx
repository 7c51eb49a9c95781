import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';

interface SectionHeaderProps {
  title: string;
  recordCount: number;
}

export function SectionHeader({
  title,
  recordCount,
}: SectionHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {recordCount > 0 && (
        <AppText variant="tag" color="textSecondary">
          {t('common.recordCount', {count: recordCount})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  title: {flex: 1},
}));
