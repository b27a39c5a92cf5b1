"""The curator's operations over HTTP."""

import asyncio
from typing import Annotated, Any

from fastapi import APIRouter, Depends, File, Query, Request, Response, UploadFile
from fastapi.openapi.docs import get_swagger_ui_html
from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute
from pydantic import WithJsonSchema

from kitted.catalogue import service
from kitted.catalogue.curator_route import CuratorRoute, curator_bearer, reject_unknown_parameters
from kitted.catalogue.curator_schemas import (
    ImportReport,
    InvalidImportBody,
    UnconfirmedImportBody,
    VersionSummary,
)
from kitted.catalogue.export import build_workbook
from kitted.catalogue.files import ImportFile, check_import_size
from kitted.catalogue.parsing import parse_stored_tables
from kitted.catalogue.schemas import Catalogue

DOCS_TITLE = "Kitted curator"
WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
INVALID_IMPORT_RESPONSE: dict[str, Any] = {
    "model": InvalidImportBody,
    "description": "Every validation error",
}

# Swagger UI shows file pickers for an array only when its items have the binary format.
Upload = Annotated[UploadFile, WithJsonSchema({"type": "string", "format": "binary"})]

router = APIRouter(
    prefix="/curator",
    tags=["curator"],
    route_class=CuratorRoute,
    # curator_bearer declares the scheme in OpenAPI, for the docs page's Authorize button.
    dependencies=[Depends(curator_bearer), Depends(reject_unknown_parameters)],
)


async def read_uploads(
    request: Request,
    files: Annotated[list[Upload], File(description="CSV files or an .xlsx workbook")],
) -> list[ImportFile]:
    import_files = [ImportFile(file.filename or "upload", await file.read()) for file in files]
    max_bytes = request.app.state.settings.max_import_bytes
    await asyncio.to_thread(check_import_size, import_files, max_bytes)
    return import_files


ImportFiles = Annotated[list[ImportFile], Depends(read_uploads)]


@router.post(
    "/publish",
    responses={
        409: {"model": UnconfirmedImportBody, "description": "A change needs `confirm`"},
        422: INVALID_IMPORT_RESPONSE,
    },
)
async def publish_catalogue(
    request: Request,
    files: ImportFiles,
    is_dry_run: Annotated[bool, Query(alias="dryRun", description="Only report")] = False,
    is_confirmed: Annotated[
        bool, Query(alias="confirm", description="Accept the report's confirmationReasons")
    ] = False,
) -> ImportReport:
    """Validate any subset of the tables and publish the result as a new version."""
    state = request.app.state
    affiliate_query = state.settings.affiliate_query
    if is_dry_run:
        _, report = await service.preview_import(state.session_factory, files, affiliate_query)
        return report
    report = await service.publish_import(
        state.session_factory, files, affiliate_query, is_confirmed=is_confirmed
    )
    await state.catalogue_cache.reload()
    return report


@router.post("/preview", responses={422: INVALID_IMPORT_RESPONSE})
async def preview_catalogue(request: Request, files: ImportFiles) -> Catalogue:
    """Return the catalogue that publishing the files would serve. Nothing changes."""
    state = request.app.state
    publication, _ = await service.preview_import(
        state.session_factory, files, state.settings.affiliate_query
    )
    return publication.catalogue


@router.get(
    "/export", response_class=Response, responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}}}}
)
async def export_catalogue(request: Request) -> Response:
    """Download the current tables as one workbook."""
    source_tables = await service.load_source_tables(request.app.state.session_factory)
    parsed_import = await asyncio.to_thread(parse_stored_tables, source_tables)
    return Response(
        await asyncio.to_thread(build_workbook, parsed_import.tables),
        media_type=WORKBOOK_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="kitted-catalogue.xlsx"'},
    )


@router.get("/versions")
async def list_catalogue_versions(request: Request) -> list[VersionSummary]:
    """List every version, newest first."""
    return await service.list_versions(request.app.state.session_factory)


@router.post("/versions/{version}/restore", status_code=204)
async def restore_catalogue_version(request: Request, version: str) -> None:
    """Make an earlier version current again."""
    await service.restore_version(request.app.state.session_factory, version)
    await request.app.state.catalogue_cache.reload()


async def get_docs_page() -> Response:
    return get_swagger_ui_html(openapi_url="openapi.json", title=DOCS_TITLE)


async def get_docs_schema(request: Request) -> dict[str, Any]:
    return get_openapi(title=DOCS_TITLE, version=request.app.version, routes=router.routes)


# A browser cannot send the token when it navigates, and these hold only the public schema.
for path, endpoint in (("/docs", get_docs_page), ("/openapi.json", get_docs_schema)):
    router.add_api_route(path, endpoint, include_in_schema=False, route_class_override=APIRoute)
