import logging
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kitted.accounts.codes import delete_codes, generate_code, redeem_code, store_code
from kitted.accounts.mailer import Mailer, MailError
from kitted.accounts.models import User
from kitted.accounts.schemas import Session
from kitted.accounts.sessions import create_user_session
from kitted.accounts.tokens import encode_token
from kitted.errors import ApiError
from kitted.live.notifications import notify_sessions_revoked
from kitted.rate_limit import (
    count_request,
    get_code_request_limits,
    get_email_limits,
    reset_counters,
)
from kitted.settings import Settings
from kitted.timestamps import format_timestamp

logger = logging.getLogger(__name__)


async def send_code(
    session: AsyncSession, settings: Settings, mailer: Mailer, email: str, client_address: str
) -> None:
    code = generate_code()
    async with count_request(session, get_code_request_limits(settings, email, client_address)):
        try:
            await mailer.send_sign_in_code(email, code)
        except MailError as error:
            logger.warning("Sign-in mail failed: %s", error)
            message = "We couldn't send the email. Check the address and try again shortly."
            raise ApiError(503, "mail_unavailable", message) from None
    # Stored last: a failed request is not counted, so it must not grant attempts.
    await store_code(session, email, code)
    await session.commit()


async def sign_in(session: AsyncSession, settings: Settings, email: str, code: str) -> Session:
    await redeem_code(session, email, code, settings.attempts_per_code_request)
    await reset_counters(session, get_email_limits(settings, email))
    claims = create_user_session(session, await _get_or_create_user_id(session, email))
    await session.commit()
    return Session(
        user_id=claims.user_id,
        email=email,
        access_token=encode_token(claims, settings.jwt_secret),
        expires_at=format_timestamp(claims.expires_at),
    )


async def delete_account(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    email = await session.scalar(select(User.email).where(User.id == user_id))
    if email is None:
        return
    # Rows are locked in the order of `sign_in`, avoiding deadlocks.
    await delete_codes(session, email)
    await reset_counters(session, get_email_limits(settings, email))
    await session.execute(delete(User).where(User.id == user_id))
    await notify_sessions_revoked(session, user_id)
    await session.commit()


async def _get_or_create_user_id(session: AsyncSession, email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    result = await session.execute(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(User.id)
    )
    return result.scalar_one()
