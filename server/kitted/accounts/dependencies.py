"""Route dependencies that read the Bearer token."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kitted.accounts.sessions import check_session
from kitted.accounts.tokens import InvalidSessionError, TokenClaims, decode_token
from kitted.database import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="AccessToken", auto_error=False)),
]


async def get_token_claims(request: Request, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise InvalidSessionError
    return decode_token(credentials.credentials, request.app.state.settings.jwt_secret)


async def get_active_claims(
    request: Request, credentials: BearerCredentials, session: DatabaseSession
) -> TokenClaims:
    claims = await get_token_claims(request, credentials)
    await check_session(session, claims)
    return claims


async def get_optional_claims(
    request: Request, credentials: BearerCredentials, session: DatabaseSession
) -> TokenClaims | None:
    return await get_active_claims(request, credentials, session) if credentials else None


ActiveClaims = Annotated[TokenClaims, Depends(get_active_claims)]
OptionalClaims = Annotated[TokenClaims | None, Depends(get_optional_claims)]
# A validly signed token whose session may be revoked: the route's own query must check that.
UncheckedClaims = Annotated[TokenClaims, Depends(get_token_claims)]
