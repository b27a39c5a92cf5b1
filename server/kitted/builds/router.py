from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from kitted.accounts.dependencies import ActiveClaims, UncheckedClaims
from kitted.builds import service
from kitted.builds.schemas import Build, BuildPage, BuildTombstone, RecordUpload
from kitted.database import DatabaseSession
from kitted.dependencies import AppSettings
from kitted.errors import ApiError

MAX_SAFE_INTEGER = 2**53 - 1

router = APIRouter(tags=["builds"])


def create_json_response(document: str) -> Response:
    return Response(document, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.get("/builds", response_model=BuildPage)
async def list_builds(
    claims: ActiveClaims,
    session: DatabaseSession,
    settings: AppSettings,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Return the builds and tombstones written after the cursor `since`, oldest write first."""
    page = await service.get_page(session, claims.user_id, since, settings.builds_page_size)
    return create_json_response(page)


@router.put("/builds/{id}", response_model=Build | BuildTombstone)
async def put_build(
    id: UUID, upload: RecordUpload, claims: UncheckedClaims, request: Request
) -> Response:
    """Store the record if its `updatedAt` is the later one, and return whichever is stored.

    Errors: 409 `build_limit_reached`.
    """
    if upload.id != id:
        raise ApiError(422, "invalid_request", "id: differs from the id in the path")
    # This is the most frequent write, so it does without an ORM session and further dependencies.
    state = request.app.state
    max_build_count = state.settings.max_builds_per_account
    document = await service.store_record(state.engine, claims, upload, max_build_count)
    return create_json_response(document)
