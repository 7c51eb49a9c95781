import axios from 'axios';

import {createNativeAdBanner} from '../../../src/platform/ads/nativeAdBanner';

const adBanner = createNativeAdBanner('https://api.dotory.example');
const creative = {
  imageUrl: '/banner/image.png',
  linkUrl: 'https://advertiser.example',
  altText: 'Running shoes',
};

/** Replaces axios's transport, so that the test sees the request as it would be sent. */
function respondWith(banner) {
  const transport = jest.fn(async config => ({
    config,
    status: 200,
    data: {banner},
  }));
  axios.defaults.adapter = transport;
  return transport;
}

it('sends no token, cookie or identifier', async () => {
  const transport = respondWith(null);
  await adBanner.loadCreative();
  const [request] = transport.mock.calls[0];
  expect(axios.getUri(request)).toBe('https://api.dotory.example/banner');
  expect(Object.keys(request.headers.toJSON())).toEqual(['Accept']);
  expect(request.withCredentials).toBe(false);
});

it('resolves the image path against the API URL', async () => {
  respondWith(creative);
  expect(await adBanner.loadCreative()).toEqual({
    ...creative,
    imageUrl: 'https://api.dotory.example/banner/image.png',
  });
});

it('resolves to null when no creative is configured', async () => {
  respondWith(null);
  expect(await adBanner.loadCreative()).toBeNull();
});

it('rejects an image on another host', async () => {
  respondWith({...creative, imageUrl: 'https://tracker.example/pixel.png'});
  await expect(adBanner.loadCreative()).rejects.toThrow('imageUrl');
});

it('rejects a link that is not HTTPS', async () => {
  respondWith({...creative, linkUrl: 'tel:0212345678'});
  await expect(adBanner.loadCreative()).rejects.toThrow('linkUrl');
});

it('rejects when the request fails', async () => {
  respondWith(null).mockRejectedValue(new Error('Network Error'));
  await expect(adBanner.loadCreative()).rejects.toThrow('Network Error');
});
