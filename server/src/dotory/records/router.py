from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dotory.auth.dependencies import UserContextDependency
from dotory.errors import ErrorCode, describe_private_errors
from dotory.records import changes, service
from dotory.records.schemas import RecordCreate, RecordPage, RecordUpdate, RecordWriteResult

router = APIRouter(tags=["records"])


@router.get(
    "/records",
    response_model=RecordPage,
    responses=describe_private_errors(ErrorCode.CURSOR_INVALID),
)
async def list_record_changes(
    context: UserContextDependency,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=1000)] = 500,
) -> Response:
    """List the changes since `cursor`, oldest change first."""
    page_json = await changes.list_changes(context, cursor, limit)
    return Response(page_json, media_type="application/json")


@router.post(
    "/records",
    status_code=201,
    responses={
        200: {"model": RecordWriteResult, "description": "The id exists; nothing changed."},
        **describe_private_errors(ErrorCode.RECORD_DELETED, ErrorCode.RECORD_LIMIT_REACHED),
    },
)
async def create_record(
    context: UserContextDependency, body: RecordCreate, response: Response
) -> RecordWriteResult:
    """Store a record and evaluate the rules. Repeating the request is safe."""
    result, is_created = await service.create_record(context, body)
    if not is_created:
        response.status_code = 200
    return result


@router.put(
    "/records/{id}",
    responses=describe_private_errors(
        ErrorCode.RECORD_NOT_FOUND, ErrorCode.REVISION_CONFLICT, ErrorCode.RECORD_DELETED
    ),
)
async def update_record(
    context: UserContextDependency, id: UUID, body: RecordUpdate
) -> RecordWriteResult:
    """Replace a record's fields and evaluate the rules. Repeating the request is safe."""
    return await service.update_record(context, id, body)


@router.delete(
    "/records/{id}", status_code=204, responses=describe_private_errors(ErrorCode.REVISION_CONFLICT)
)
async def delete_record(
    context: UserContextDependency,
    id: UUID,
    base_revision: Annotated[UUID, Query(alias="baseRevision")],
) -> None:
    """Replace a record with a tombstone. Its unlocks stay."""
    await service.delete_record(context, id, base_revision)
