export interface BannerCreative {
  imageUrl: string;
  linkUrl: string;
  altText: string;
}

/** Takes no user data, so a banner cannot be personalised. */
export interface AdBanner {
  /** Resolves to null when no creative is configured, and rejects when the load fails. */
  loadCreative(): Promise<BannerCreative | null>;
}
