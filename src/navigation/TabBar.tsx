import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {BannerSlot} from '../components/BannerSlot';
import {FlatPressable} from '../components/FlatPressable';
import {Icon} from '../components/Icon';
import {useIsOnline} from '../context/useIsOnline';
import {pixelUnit, spacing} from '../theme/metrics';
import {useAnnouncement} from '../utils/useAnnouncement';
import type {TabRoutes} from './types';

const tabs = {
  Book: {icon: 'book', labelKey: 'common.tabs.book'},
  Regions: {icon: 'pin', labelKey: 'common.tabs.regions'},
  Records: {icon: 'calendar', labelKey: 'common.tabs.records'},
  Stats: {icon: 'chart', labelKey: 'common.tabs.stats'},
  Settings: {icon: 'gear', labelKey: 'common.tabs.settings'},
} as const;

/** The banner is part of the tab bar, so no stack screen can show it. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // Announced here once, because every mounted tab has its own offline strip.
  useAnnouncement(useIsOnline() ? null : t('common.offline'));
  return (
    <View>
      <BannerSlot />
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
          const {icon, labelKey} = tabs[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const selectTab = (): void => {
            // Lists listen to tabPress to scroll to the top.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(route.name);
          };
          return (
            <FlatPressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}>
              <Icon name={icon} color={color} />
              <AppText
                variant={isSelected ? 'label' : 'tag'}
                color={color}
                maxFontSizeMultiplier={1}>
                {t(labelKey)}
              </AppText>
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: pixelUnit,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
}));
