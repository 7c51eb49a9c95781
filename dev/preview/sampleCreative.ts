import type {BannerCreative} from '../../src/platform/ads/AdBanner';

const image = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="50" shape-rendering="crispEdges">
  <path fill="#d8f0ff" d="M0 0h320v50H0z"/>
  <path fill="#ffd447" d="M232 8h10v10h-10z"/>
  <path fill="#5cc25a" d="M204 50v-8h8v-6h8v-6h10v6h8v6h8v8z"/>
  <path fill="#2e8b4f" d="M232 50v-8h8v-8h8v-8h8v-8h12v8h8v8h8v8h10v8z"/>
  <g font-family="Roboto, sans-serif" fill="#1d3b5a">
    <text x="16" y="22" font-size="15" font-weight="700">Take the long way home</text>
    <text x="16" y="39" font-size="11">Sample ad for the preview</text>
  </g>
</svg>`;

export const sampleCreative: BannerCreative = {
  imageUrl: `data:image/svg+xml,${encodeURIComponent(image)}`,
  linkUrl: 'https://example.com/',
  altText: 'Take the long way home',
};
