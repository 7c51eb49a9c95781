import axios from 'axios';

import type {AdBanner, BannerCreative} from './AdBanner';

const REQUEST_TIMEOUT_MS = 15_000;

export function createNativeAdBanner(apiUrl: string): AdBanner {
  return {
    async loadCreative() {
      // The API client is not used, because it adds the session token.
      // React Native sends cookies unless `withCredentials` is false.
      const response = await axios.get<{banner: BannerCreative | null}>(
        `${apiUrl}/banner`,
        {withCredentials: false, timeout: REQUEST_TIMEOUT_MS},
      );
      const {banner} = response.data;
      if (banner === null) {
        return null;
      }
      // An image on another host would reveal the device's IP address to that host.
      if (!banner.imageUrl.startsWith('/')) {
        throw new Error(`imageUrl must be a path; got "${banner.imageUrl}".`);
      }
      if (!banner.linkUrl.startsWith('https://')) {
        throw new Error(`linkUrl must use HTTPS; got "${banner.linkUrl}".`);
      }
      return {...banner, imageUrl: apiUrl + banner.imageUrl};
    },
  };
}
