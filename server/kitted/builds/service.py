"""Last-write-wins storage of builds. Records pass through as the JSON that clients receive."""

import json
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kitted.accounts.sessions import get_revocation_error
from kitted.accounts.tokens import TokenClaims
from kitted.builds.models import StoredBuild
from kitted.builds.schemas import Build, BuildTombstone, RecordUpload
from kitted.errors import ApiError
from kitted.live.notifications import CHANNEL, LiveEvent

# Migration 0003 defines the function, which locks the user's row and checks the session, the
# stored record and the limit. It runs in autocommit mode, so a write is one round trip.
STORE_BUILD = text("""
    SELECT outcome, stored_document,
        CASE WHEN outcome = 'stored' THEN pg_notify(:channel, :event) END
    FROM store_build(
        :user_id, :session_id, :id, :updated_at, :is_deleted, :document, :max_build_count
    )
""")


async def store_record(
    engine: AsyncEngine, claims: TokenClaims, upload: RecordUpload, max_build_count: int
) -> str:
    """Store `upload` if it is later than the stored record, and return the later one's JSON."""
    user_id = claims.user_id
    record_class = BuildTombstone if upload.deleted else Build
    document = record_class.model_construct(**dict(upload), owner_id=user_id).model_dump_json()

    parameters = {
        "user_id": user_id,
        "session_id": claims.session_id,
        "id": upload.id,
        "updated_at": datetime.fromisoformat(upload.updated_at),
        "is_deleted": upload.deleted,
        "document": document,
        "max_build_count": max_build_count,
        "channel": CHANNEL,
        "event": LiveEvent(type="builds", user_id=user_id).model_dump_json(),
    }
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        row = (await connection.execute(STORE_BUILD, parameters)).one()
        if row.outcome == "revoked":
            raise await get_revocation_error(connection, claims)
    if row.outcome == "over_limit":
        message = f"An account can hold {max_build_count:,} builds. Delete one to sync this one."
        raise ApiError(409, "build_limit_reached", message)
    return row.stored_document if row.outcome == "superseded" else document


async def get_page(session: AsyncSession, user_id: UUID, since: int, page_size: int) -> str:
    """Return the JSON of a `BuildPage` with the records written after revision `since`."""
    result = await session.execute(
        select(StoredBuild.revision, StoredBuild.document)
        .where(StoredBuild.user_id == user_id, StoredBuild.revision > since)
        .order_by(StoredBuild.revision)
        .limit(page_size + 1)
    )
    rows = result.all()
    page_rows = rows[:page_size]
    documents = ",".join(row.document for row in page_rows)
    cursor = page_rows[-1].revision if page_rows else since
    has_more = json.dumps(len(rows) > page_size)
    return f'{{"builds":[{documents}],"cursor":{cursor},"hasMore":{has_more}}}'
