from pydantic import Field

from dotory.schemas import ResponseModel


class Banner(ResponseModel):
    image_url: str = Field(description="Path on this server of a 320 x 50 pt image.")
    link_url: str
    alt_text: str


class BannerSlot(ResponseModel):
    banner: Banner | None
