"""GET /catalogue, which is answered from memory."""

import re

from fastapi import APIRouter, Request, Response

from kitted.catalogue.cache import CachedVersion
from kitted.catalogue.schemas import Catalogue
from kitted.errors import ApiError

ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

VERSION_PARAMETER = {
    "name": "version",
    "in": "query",
    "required": False,
    "description": "The version that the client holds",
    "schema": {"type": "string"},
}

router = APIRouter(tags=["catalogue"])


# Every launch of the app calls this route, so it reads the request directly: FastAPI's parameter
# validation would cost more than the rest of a 304.
@router.get(
    "/catalogue",
    response_model=Catalogue,
    responses={304: {"description": "`version` is the current version"}},
    openapi_extra={"parameters": [VERSION_PARAMETER]},
)
async def get_catalogue(request: Request) -> Response:
    current: CachedVersion | None = request.app.state.catalogue_cache.current
    if current is None:
        raise ApiError(503, "catalogue_unavailable", "The parts list is not available yet.")

    version = current.catalogue.version
    headers = {"Cache-Control": "no-cache", "ETag": f'W/"{version}"', "Vary": "Accept-Encoding"}
    if request.query_params.get("version") == version:
        return Response(status_code=304, headers=headers)
    # A CDN or a browser revalidates its own copy with the ETag.
    if f'"{version}"' in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)

    if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(current.gzip_body, media_type="application/json", headers=headers)
    return Response(current.body, media_type="application/json", headers=headers)
