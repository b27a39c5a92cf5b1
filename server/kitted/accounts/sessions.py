"""Creation, checking and revocation of sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from kitted.accounts.models import User, UserSession
from kitted.accounts.tokens import InvalidSessionError, TokenClaims
from kitted.live.notifications import notify_sessions_revoked

SESSION_LIFETIME = timedelta(days=30)

SELECT_SESSION = select(UserSession.id).where(UserSession.id == bindparam("session_id"))


def create_user_session(session: AsyncSession, user_id: UUID) -> TokenClaims:
    # A token's `exp` claim has whole seconds.
    expires_at = datetime.now(UTC).replace(microsecond=0) + SESSION_LIFETIME
    claims = TokenClaims(user_id, uuid4(), expires_at)
    session.add(UserSession(id=claims.session_id, user_id=user_id, expires_at=expires_at))
    return claims


async def check_session(session: AsyncSession, claims: TokenClaims) -> None:
    """Raise a 401 if the session has been revoked."""
    if await session.scalar(SELECT_SESSION, {"session_id": claims.session_id}) is None:
        raise await get_revocation_error(session, claims)


async def get_revocation_error(
    database: AsyncSession | AsyncConnection, claims: TokenClaims
) -> InvalidSessionError:
    if await database.scalar(select(User.id).where(User.id == claims.user_id)) is None:
        return InvalidSessionError("account_deleted", "This account has been deleted.")
    return InvalidSessionError()


async def revoke_session(session: AsyncSession, claims: TokenClaims) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == claims.session_id))
    await notify_sessions_revoked(session, claims.user_id)
    await session.commit()
