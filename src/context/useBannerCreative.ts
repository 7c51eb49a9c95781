import {useEffect, useState} from 'react';
import type {BannerCreative} from '../platform/ads/AdBanner';
import {useIsOnline} from './useIsOnline';
import {useServices} from './useServices';

/** Loads the creative on mount, on foreground and on reconnect. Null when there is none or the load failed. */
export function useBannerCreative(): BannerCreative | null {
  const {adBanner, lifecycle} = useServices().adapters;
  const isOnline = useIsOnline();
  const [creative, setCreative] = useState<BannerCreative | null>(null);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const loadCreative = (): void => {
      adBanner.loadCreative().then(setCreative, () => setCreative(null));
    };
    loadCreative();
    return lifecycle.subscribeToForeground(loadCreative);
  }, [adBanner, lifecycle, isOnline]);

  return creative;
}
