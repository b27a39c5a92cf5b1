from typing import Literal

from pydantic import Field

from kitted.wire import WireModel


class AuthenticateMessage(WireModel):
    type: Literal["authenticate"]
    access_token: str = Field(repr=False)
