from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from kitted.timestamps import Timestamp
from kitted.wire import RequestBody, WireModel

Email = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]


class CodeRequest(RequestBody):
    email: Email


class CodeVerification(RequestBody):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$", repr=False)


class Session(WireModel):
    user_id: UUID
    email: str
    access_token: str = Field(repr=False)
    expires_at: Timestamp
