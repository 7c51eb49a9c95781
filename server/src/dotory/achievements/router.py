from fastapi import APIRouter

from dotory.achievements import service
from dotory.achievements.schemas import Book, SeenUnlocks
from dotory.auth.dependencies import UserContextDependency
from dotory.errors import describe_private_errors

router = APIRouter(tags=["achievements"], responses=describe_private_errors())


@router.get("/book")
async def get_book(context: UserContextDependency) -> Book:
    """Get the unlocks, oldest first, with the current streak and the record count."""
    return await service.get_book(context)


@router.post("/unlocks/seen", status_code=204)
async def mark_unlocks_seen(context: UserContextDependency, body: SeenUnlocks) -> None:
    """Mark unlocks as shown. IDs that are not unlocked are ignored."""
    await service.mark_unlocks_seen(context, body.achievement_ids)
