"""Access tokens. Each names a session row, so deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from kitted.errors import ApiError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


class InvalidSessionError(ApiError):
    def __init__(
        self, code: str = "invalid_session", message: str = "Sign in again to continue."
    ) -> None:
        super().__init__(401, code, message, {"WWW-Authenticate": "Bearer"})


def encode_token(claims: TokenClaims, secret: SecretStr) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> TokenClaims:
    """Verify the signature and the expiry. The caller checks that the session still exists."""
    claims = _verify_token(token, secret)
    if claims.expires_at <= datetime.now(UTC):
        raise InvalidSessionError
    return claims


# A sync sends one token many times, and decoding it is a tenth of the cost of a write.
@lru_cache(maxsize=1024)
def _verify_token(token: str, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], {"require": ["sub", "sid", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidSessionError from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)
