from fastapi import APIRouter, Request

from kitted.accounts import service
from kitted.accounts.dependencies import ActiveClaims
from kitted.accounts.schemas import CodeRequest, CodeVerification, Session
from kitted.accounts.sessions import revoke_session
from kitted.database import DatabaseSession
from kitted.dependencies import AppSettings
from kitted.rate_limit import get_client_address

router = APIRouter(tags=["accounts"])


@router.post("/auth/request", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, session: DatabaseSession, settings: AppSettings
) -> None:
    """Email a six-digit code. Errors: 429 `rate_limited`, 503 `mail_unavailable`."""
    mailer = request.app.state.mailer
    await service.send_code(session, settings, mailer, body.email, get_client_address(request))


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, session: DatabaseSession, settings: AppSettings
) -> Session:
    """Exchange a code for a session, creating the account if needed.

    Errors: 401 `invalid_code` if another attempt can succeed, otherwise 401 `unusable_code`.
    """
    return await service.sign_in(session, settings, body.email, body.code)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(claims: ActiveClaims, session: DatabaseSession) -> None:
    """Revoke the request's token."""
    await revoke_session(session, claims)


@router.delete("/account/data", status_code=204)
async def delete_account_data(
    claims: ActiveClaims, session: DatabaseSession, settings: AppSettings
) -> None:
    """Delete the user with all builds, sessions and codes."""
    await service.delete_account(session, settings, claims.user_id)
