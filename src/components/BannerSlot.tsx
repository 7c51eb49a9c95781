import {makeStyles} from '@rneui/themed';
import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBannerCreative} from '../context/useBannerCreative';
import {useServices} from '../context/useServices';
import type {BannerCreative} from '../platform/ads/AdBanner';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';

/** The banner ad. It has no height without a creative or after a failed load. */
export function BannerSlot(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {linkOpener} = useServices().adapters;
  const creative = useBannerCreative();
  const [failedCreative, setFailedCreative] = useState<BannerCreative | null>(
    null,
  );

  if (creative === null || creative === failedCreative) {
    return null;
  }
  const collapseSlot = (): void => setFailedCreative(creative);
  return (
    <View style={styles.slot}>
      <FlatPressable
        role="link"
        aria-label={t('common.ad.label', {text: creative.altText})}
        onPress={() =>
          linkOpener.openUrl(creative.linkUrl).catch(collapseSlot)
        }>
        <Image
          accessibilityLabel=""
          source={creative.imageUrl}
          onError={collapseSlot}
          style={styles.image}
        />
        <AppText
          variant="tag"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.mark}>
          {t('common.ad.mark')}
        </AppText>
      </FlatPressable>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  slot: {
    alignItems: 'center',
    backgroundColor: colors.lockedSlot,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  image: {width: 320, height: 50},
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 4,
    backgroundColor: colors.card,
  },
}));
