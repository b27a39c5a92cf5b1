"""Conversion of every exception to the shared error body."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kitted.database import DATABASE_OUTAGE_ERRORS, log_database_outage
from kitted.errors import ApiError

MAX_REPORTED_FIELD_COUNT = 5
MAX_FIELD_MESSAGE_LENGTH = 300
CODE_BY_STATUS = {400: "invalid_request", 413: "body_too_large"}


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def describe_field_error(field_error: Mapping[str, Any]) -> str:
    """Name the field and its fault. The input is left out, since it may be a secret."""
    source, *path = field_error["loc"]
    if field_error["type"] == "json_invalid":
        return f"body: invalid JSON at character {path[0]}"
    field_name = ".".join(str(segment) for segment in path) or source
    return f"{field_name}: {field_error['msg']}"[:MAX_FIELD_MESSAGE_LENGTH]


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(map(describe_field_error, error.errors()[:MAX_REPORTED_FIELD_COUNT]))
    return create_error_response(ApiError(422, "invalid_request", message))


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_STATUS.get(error.status_code) or HTTPStatus(error.status_code).name.lower()
    headers = dict(error.headers or {})
    return create_error_response(ApiError(error.status_code, code, error.detail, headers))


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    log_database_outage(error)
    message = "Kitted is unavailable for a moment. Try again shortly."
    return create_error_response(ApiError(503, "database_unavailable", message))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    message = "Something went wrong on our side. Try again shortly."
    return create_error_response(ApiError(500, "internal_error", message))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
