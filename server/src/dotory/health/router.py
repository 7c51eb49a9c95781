from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dotory.database import open_transaction
from dotory.errors import ErrorCode, describe_errors
from dotory.resources import ResourcesDependency
from dotory.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
async def check_health(resources: ResourcesDependency) -> Health:
    """Check that this process can query the database."""
    async with open_transaction(resources.engine) as connection:
        await connection.execute(select(1))
    return Health(status="ok")
