import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Sprite} from '../../components/Sprite';
import {spacing} from '../../theme/metrics';

const BADGE_ASSETS = [
  'exercise_10km',
  'qualification_1',
  'districts_1',
  'travel_1',
  'streak_30',
];

// Heights in points: the hero shrinks so that all four buttons show without scrolling.
const NOTICE_HEIGHT = 90;
const MIN_HEIGHT_FOR_LOGO = 540;
const MIN_HEIGHT_FOR_FULL_SIZE = 640;

export function SignInHero({hasNotice}: {hasNotice: boolean}): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const height = safeHeight - (hasNotice ? NOTICE_HEIGHT : 0);
  const hasLogo = height >= MIN_HEIGHT_FOR_LOGO;
  const isCompact = hasLogo && height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <View style={styles.hero}>
      {hasLogo && <Sprite name="logo" />}
      <AppText
        role="heading"
        variant={isCompact ? 'display' : 'hero'}
        color="accent"
        maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t('auth.tagline')}
      </AppText>
      <View style={[styles.badges, isCompact && styles.compactBadges]}>
        {BADGE_ASSETS.map(asset => (
          <Badge key={asset} badgeAsset={asset} size={isCompact ? 24 : 48} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  badges: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.lg},
  compactBadges: {marginTop: spacing.sm},
});
