"""Last-write-wins storage of builds. Records pass through as the JSON that clients receive."""

import json
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from kitted.accounts.sessions import get_revocation_error
from kitted.accounts.tokens import TokenClaims
from kitted.builds.models import StoredBuild
from kitted.builds.schemas import Build, BuildTombstone, RecordUpload
from kitted.errors import ApiError
from kitted.live.notifications import CHANNEL, LiveEvent

# The user's row lock is held until commit, so revisions become visible in order and a cursor
# cannot skip one. The statement also checks the session, which saves a round trip.
INCREMENT_REVISION = text("""
    UPDATE users SET build_revision = build_revision + 1
    WHERE id = :user_id AND EXISTS (SELECT FROM user_sessions WHERE id = :session_id)
    RETURNING build_revision
""")

# This is a separate statement so that its snapshot is taken after the lock. It returns no row when
# the stored record is at least as late. Its subqueries see the table as it was before the write.
UPSERT_BUILD = text("""
    INSERT INTO builds (user_id, id, revision, updated_at, is_deleted, document)
    VALUES (:user_id, :id, :revision, :updated_at, :is_deleted, :document)
    ON CONFLICT (user_id, id) DO UPDATE
    SET revision = excluded.revision, updated_at = excluded.updated_at,
        is_deleted = excluded.is_deleted, document = excluded.document
    WHERE builds.updated_at < excluded.updated_at
    RETURNING
        NOT is_deleted
            AND NOT EXISTS (
                SELECT FROM builds WHERE user_id = :user_id AND id = :id AND NOT is_deleted
            )
            AND (SELECT count(*) FROM builds WHERE user_id = :user_id AND NOT is_deleted)
                >= :max_build_count
            AS is_over_limit,
        pg_notify(:channel, :event)
""")


async def store_record(
    session: AsyncSession, claims: TokenClaims, upload: RecordUpload, max_build_count: int
) -> str:
    """Store `upload` if it is later than the stored record, and return the later one's JSON."""
    user_id = claims.user_id
    record_class = BuildTombstone if upload.deleted else Build
    document = record_class.model_construct(**dict(upload), owner_id=user_id).model_dump_json()

    connection = await session.connection()
    revision = await connection.scalar(
        INCREMENT_REVISION, {"user_id": user_id, "session_id": claims.session_id}
    )
    if revision is None:
        raise await get_revocation_error(session, claims)
    is_over_limit = await connection.scalar(
        UPSERT_BUILD,
        {
            "user_id": user_id,
            "id": upload.id,
            "revision": revision,
            "updated_at": datetime.fromisoformat(upload.updated_at),
            "is_deleted": upload.deleted,
            "document": document,
            "max_build_count": max_build_count,
            "channel": CHANNEL,
            "event": LiveEvent(type="builds", user_id=user_id).model_dump_json(),
        },
    )
    if is_over_limit is None:
        return (await session.get_one(StoredBuild, (user_id, upload.id))).document
    if is_over_limit:
        message = f"An account can hold {max_build_count:,} builds. Delete one to sync this one."
        raise ApiError(409, "build_limit_reached", message)
    await session.commit()
    return document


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
