"""Generation, storage and redemption of sign-in codes."""

import asyncio
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kitted.accounts.models import SignInCode
from kitted.errors import ApiError

CODE_LIFETIME_MINUTES = 10
# Mail can be late, so a new request leaves the previous codes valid.
VALID_CODE_COUNT = 3

WRONG_CODE_MESSAGE = "That code isn't right. Check it and try again."
UNUSABLE_CODE_MESSAGE = "That code no longer works. Ask for a new one."


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def store_code(session: AsyncSession, email: str, code: str) -> None:
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.add(SignInCode(email=email, code_hash=code_hash, expires_at=expires_at))


async def redeem_code(session: AsyncSession, email: str, code: str, max_attempts: int) -> None:
    """Use one attempt and raise a 401, or delete the email's codes in an open transaction."""
    valid_codes = await _get_valid_codes(session, email)
    if not valid_codes:
        raise _create_unusable_code_error()
    attempt_number = await _claim_attempt(session, valid_codes[0].id, max_attempts)
    if attempt_number is None:
        raise _create_unusable_code_error()
    # The attempt is committed before the comparison, so that a 401 cannot roll it back.
    await session.commit()
    code_id = await asyncio.to_thread(_find_code_id, valid_codes, code)
    if code_id is None and attempt_number < max_attempts:
        raise ApiError(401, "invalid_code", WRONG_CODE_MESSAGE)
    # Of several parallel requests with the right code, only one deletes its row.
    if code_id is None or code_id not in await delete_codes(session, email):
        raise _create_unusable_code_error()


async def delete_codes(session: AsyncSession, email: str) -> Sequence[int]:
    """Delete every code of `email` and return their ids."""
    statement = delete(SignInCode).where(SignInCode.email == email).returning(SignInCode.id)
    return (await session.scalars(statement)).all()


def _create_unusable_code_error() -> ApiError:
    return ApiError(401, "unusable_code", UNUSABLE_CODE_MESSAGE)


async def _get_valid_codes(session: AsyncSession, email: str) -> Sequence[SignInCode]:
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > datetime.now(UTC))
        .order_by(SignInCode.id.desc())
        .limit(VALID_CODE_COUNT)
    )
    return (await session.scalars(statement)).all()


async def _claim_attempt(session: AsyncSession, code_id: int, max_attempts: int) -> int | None:
    """Return the attempt's number, from 1, or None if `max_attempts` have been used."""
    attempt_number: int | None = await session.scalar(
        update(SignInCode)
        .where(SignInCode.id == code_id, SignInCode.attempt_count < max_attempts)
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.attempt_count)
    )
    return attempt_number


def _find_code_id(valid_codes: Sequence[SignInCode], code: str) -> int | None:
    return next((row.id for row in valid_codes if pbkdf2_sha256.verify(code, row.code_hash)), None)
