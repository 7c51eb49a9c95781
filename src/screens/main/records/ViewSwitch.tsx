import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {PixelFrame} from '../../../components/PixelFrame';
import {useColors} from '../../../theme/themes';

const views = ['list', 'calendar'] as const;

export type RecordsView = (typeof views)[number];

interface ViewSwitchProps {
  value: RecordsView;
  onChange: (view: RecordsView) => void;
}

/** Uses icons, so that it fits beside the title at any width and text size. */
export function ViewSwitch({value, onChange}: ViewSwitchProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={t('records.views.label')}
      style={styles.row}>
      <PixelFrame
        borderColor={colors.border}
        fillColor={colors.field}
        style={styles.track}
      />
      {views.map(view => {
        const isSelected = view === value;
        return (
          <FlatPressable
            key={view}
            role="tab"
            aria-label={t(`records.views.${view}`)}
            aria-selected={isSelected}
            onPress={() => onChange(view)}
            style={styles.tab}>
            {isSelected && (
              <PixelFrame
                borderColor={colors.primaryEdge}
                fillColor={colors.primary}
                style={styles.track}
              />
            )}
            <Icon
              name={view}
              color={isSelected ? 'textOnFill' : 'textSecondary'}
            />
          </FlatPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  track: {position: 'absolute', top: 2, bottom: 2, left: 0, right: 0},
  tab: {width: 48, alignItems: 'center', justifyContent: 'center'},
});
