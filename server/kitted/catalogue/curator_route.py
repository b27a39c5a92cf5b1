"""The route class of /curator: the token check, the upload limit and the import errors."""

import secrets
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from kitted.body_limit import limit_body
from kitted.catalogue.curator_schemas import InvalidImportBody, UnconfirmedImportBody
from kitted.catalogue.problems import ImportTooLargeError, InvalidImportError
from kitted.catalogue.service import UnconfirmedImportError
from kitted.errors import ApiError
from kitted.settings import Settings

curator_bearer = HTTPBearer(scheme_name="CuratorToken", auto_error=False)


async def check_curator_token(request: Request, settings: Settings) -> None:
    if settings.curator_token is None:
        raise ApiError(404, "not_found", "Not Found")
    bearer = await curator_bearer(request)
    expected_token = settings.curator_token.get_secret_value().encode()
    if bearer is None or not secrets.compare_digest(bearer.credentials.encode(), expected_token):
        message = "Authorization: the Bearer token is missing or does not match CURATOR_TOKEN."
        raise ApiError(401, "invalid_token", message, {"WWW-Authenticate": "Bearer"})


async def reject_unknown_parameters(request: Request) -> None:
    """FastAPI ignores unknown names, so a misspelt or misplaced dryRun would publish."""
    query_names = [field.alias for field in request.scope["route"].dependant.query_params]
    for kind, names, known_names in (
        ("query parameter", request.query_params, query_names),
        ("form field", await request.form(), ["files"]),
    ):
        if unknown_names := [name for name in names if name not in known_names]:
            message = (
                f"{unknown_names[0]}: unknown {kind}. "
                f"This route's query parameters are: {', '.join(query_names) or 'none'}."
            )
            raise ApiError(422, "invalid_request", message)


class CuratorRoute(APIRoute):
    """FastAPI reads an upload before it runs dependencies, so a dependency would be too late."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_curator_request(request: Request) -> Response:
            settings: Settings = request.app.state.settings
            await check_curator_token(request, settings)
            receive = limit_body(request.scope, request.receive, settings.max_import_bytes)
            try:
                return await handle_request(Request(request.scope, receive))
            except ImportTooLargeError as error:
                raise ApiError(413, "body_too_large", str(error)) from error
            except InvalidImportError as error:
                invalid_body = InvalidImportBody(
                    code="invalid_import", message=str(error), problems=error.problems
                )
                return JSONResponse(invalid_body.model_dump(mode="json"), 422)
            except UnconfirmedImportError as error:
                unconfirmed_body = UnconfirmedImportBody(
                    code="confirmation_required",
                    message=f"{error} If they are correct, repeat the request with confirm=true.",
                    report=error.report,
                )
                return JSONResponse(unconfirmed_body.model_dump(mode="json"), 409)

        return handle_curator_request
