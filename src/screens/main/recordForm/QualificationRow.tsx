import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {Tag} from '../../../components/Tag';
import {
  getQualificationName,
  type Qualification,
} from '../../../domain/qualifications';
import type {recordForm} from '../../../i18n/en/recordForm';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';

interface QualificationRowProps {
  qualification: Qualification;
  isSelected: boolean;
  onSelect: (qualification: Qualification) => void;
}

type Grade = keyof typeof recordForm.grades;

export const QualificationRow = memo(function QualificationRow({
  qualification,
  isSelected,
  onSelect,
}: QualificationRowProps): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const name = getQualificationName(qualification, language);
  const otherName = getQualificationName(
    qualification,
    language === 'ko' ? 'en' : 'ko',
  );
  const grade = t(`recordForm.grades.${qualification.grade as Grade}`);
  return (
    <FlatPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${otherName}, ${grade}`}
      onPress={() => onSelect(qualification)}
      style={styles.row}>
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {name}
        </AppText>
        <View style={styles.detailRow}>
          <Tag label={grade} tone="info" />
          <AppText variant="caption" color="textSecondary" style={styles.name}>
            {otherName}
          </AppText>
        </View>
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </FlatPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  textColumn: {flex: 1, gap: spacing.xs},
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: {flexShrink: 1},
});
