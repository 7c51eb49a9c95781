import hashlib
from dataclasses import dataclass

from dotory.banners.schemas import Banner
from dotory.config import BannerConfig

MEDIA_TYPE_BY_SUFFIX = {
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".webp": "image/webp",
}


@dataclass(frozen=True)
class Creative:
    banner: Banner
    image_name: str
    image: bytes
    media_type: str


def load_creative(config: BannerConfig) -> Creative:
    suffix = config.image_path.suffix.lower()
    if suffix not in MEDIA_TYPE_BY_SUFFIX:
        raise ValueError(f"BANNER_IMAGE_PATH must end in one of {', '.join(MEDIA_TYPE_BY_SUFFIX)}")
    image = config.image_path.read_bytes()
    # Named by content, so devices can cache the image indefinitely.
    image_name = hashlib.sha256(image).hexdigest()[:16] + suffix
    banner = Banner(
        image_url=f"/banner/images/{image_name}",
        link_url=str(config.link_url),
        alt_text=config.alt_text,
    )
    return Creative(banner, image_name, image, MEDIA_TYPE_BY_SUFFIX[suffix])
