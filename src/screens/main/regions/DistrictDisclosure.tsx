import {makeStyles} from '@rneui/themed';
import sortBy from 'lodash-es/sortBy';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import type {District} from '../../../domain/catalog';
import {getDistrictName} from '../../../i18n/describeDistrict';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';

interface DistrictDisclosureProps {
  districts: District[];
  /** The content of the row that expands the list. */
  children: ReactNode;
}

/** A row that expands to the names of `districts`, in alphabetical order. */
export function DistrictDisclosure({
  districts,
  children,
}: DistrictDisclosureProps): ReactElement {
  const {localize} = useFormatter();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <FlatPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        {children}
        <Icon name={isExpanded ? 'up' : 'down'} color="accent" size={12} />
      </FlatPressable>
      {isExpanded && (
        <View style={styles.names}>
          {sortBy(districts.map(getDistrictName).map(localize)).map(name => (
            <AppText
              key={name}
              variant="caption"
              color="textSecondary"
              style={styles.name}>
              {name}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: spacing.md,
  },
  name: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.lockedSlot,
  },
}));
