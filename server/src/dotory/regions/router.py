from fastapi import APIRouter

from dotory.auth.dependencies import UserContextDependency
from dotory.errors import ErrorCode, describe_private_errors
from dotory.regions import service
from dotory.regions.schemas import RegionCheck, RegionCheckResult, VisitList, VisitSource

router = APIRouter(tags=["regions"])


@router.post(
    "/regions/check",
    responses=describe_private_errors(ErrorCode.UNKNOWN_DISTRICT, ErrorCode.RATE_LIMITED),
)
async def check_region(
    context: UserContextDependency, body: RegionCheck, source: VisitSource = "manual"
) -> RegionCheckResult:
    """Register a district as visited and evaluate the rules."""
    return await service.check_region(context, body, source)


@router.get("/regions", responses=describe_private_errors())
async def list_visits(context: UserContextDependency) -> VisitList:
    """List the visited districts, earliest first visit first."""
    return await service.list_visits(context)
