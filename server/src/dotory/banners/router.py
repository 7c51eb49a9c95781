from fastapi import APIRouter, Response

from dotory.banners.schemas import BannerSlot
from dotory.errors import ApiError, ErrorCode, describe_errors
from dotory.resources import ResourcesDependency

router = APIRouter(tags=["banner"])


@router.get("/banner")
async def get_banner(resources: ResourcesDependency, response: Response) -> BannerSlot:
    """Get the operator's current creative, which is the same for everyone."""
    response.headers["Cache-Control"] = "public, max-age=300"
    return BannerSlot(banner=resources.creative.banner if resources.creative else None)


@router.get(
    "/banner/images/{name}",
    response_class=Response,
    responses={
        200: {"content": {"image/*": {}}},
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.VALIDATION_FAILED),
    },
)
async def get_banner_image(resources: ResourcesDependency, name: str) -> Response:
    """Get the image that `imageUrl` names."""
    creative = resources.creative
    if creative is None or name != creative.image_name:
        raise ApiError(ErrorCode.NOT_FOUND)
    return Response(
        creative.image,
        media_type=creative.media_type,
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
