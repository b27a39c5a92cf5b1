"""The error body that every route shares."""

from kitted.wire import WireModel


class ErrorBody(WireModel):
    code: str
    message: str


class ApiError(Exception):
    """An error response with the body `{code, message}`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorBody(code=code, message=message)
        self.headers = headers
