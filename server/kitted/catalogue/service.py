"""The curator's operations, shared by the command line and the HTTP routes."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path

from kitted.catalogue import versions
from kitted.catalogue.curator_schemas import ImportReport, VersionSummary
from kitted.catalogue.files import ImportFile, load_directory
from kitted.catalogue.merging import merge_import
from kitted.catalogue.models import CatalogueVersion
from kitted.catalogue.publication import Publication, build_publication
from kitted.catalogue.report import build_report
from kitted.database import SessionFactory
from kitted.errors import ApiError


class UnconfirmedImportError(Exception):
    def __init__(self, report: ImportReport) -> None:
        super().__init__("Nothing was published: the report lists changes that need confirmation.")
        self.report = report


def prepare_import(
    files: Sequence[ImportFile], stored: CatalogueVersion | None, affiliate_query: str
) -> tuple[Publication, ImportReport]:
    current = versions.decode_publication(stored) if stored else None
    now = datetime.now(UTC)
    merged = merge_import(files, current.source_tables if current else {}, now.date())
    publication = build_publication(merged.tables, affiliate_query, now)
    if current and current.content_hash == publication.content_hash:
        publication = current
    return publication, build_report(merged, publication, current)


async def preview_import(
    session_factory: SessionFactory, files: Sequence[ImportFile], affiliate_query: str
) -> tuple[Publication, ImportReport]:
    async with session_factory() as session:
        stored = await versions.find_current_version(session)
    return await asyncio.to_thread(prepare_import, files, stored, affiliate_query)


async def publish_import(
    session_factory: SessionFactory,
    files: Sequence[ImportFile],
    affiliate_query: str,
    *,
    is_confirmed: bool,
) -> ImportReport:
    async with session_factory.begin() as session:
        # The merge reads the current version under the lock, so it cannot undo another import.
        await versions.lock_publication(session)
        stored = await versions.find_current_version(session)
        publication, report = await asyncio.to_thread(
            prepare_import, files, stored, affiliate_query
        )
        if report.confirmation_reasons and not is_confirmed:
            raise UnconfirmedImportError(report)
        if report.is_changed:
            await versions.insert_version(session, publication)
            await versions.activate_version(session, report.version)
            report.is_published = True
    return report


async def publish_if_empty(
    session_factory: SessionFactory, directory: Path, affiliate_query: str
) -> None:
    async with session_factory.begin() as session:
        await versions.lock_publication(session)
        if await session.scalar(versions.CURRENT_VERSION_QUERY):
            return
        files = await asyncio.to_thread(load_directory, directory)
        publication, _ = await asyncio.to_thread(prepare_import, files, None, affiliate_query)
        await versions.insert_version(session, publication)
        await versions.activate_version(session, publication.catalogue.version)


async def restore_version(session_factory: SessionFactory, version: str) -> bool:
    """Make `version` current again, under its own name. Return whether anything changed."""
    async with session_factory.begin() as session:
        await versions.lock_publication(session)
        summaries = {summary.version: summary for summary in await versions.list_versions(session)}
        if version not in summaries:
            message = f"Version {version!r} does not exist. List the versions to find its name."
            raise ApiError(404, "version_not_found", message)
        if summaries[version].is_current:
            return False
        await versions.activate_version(session, version)
        return True


async def list_versions(session_factory: SessionFactory) -> list[VersionSummary]:
    async with session_factory() as session:
        return await versions.list_versions(session)


async def load_source_tables(session_factory: SessionFactory) -> dict[str, str]:
    """Return the current version's tables as CSV text, by table name."""
    async with session_factory() as session:
        stored = await versions.find_current_version(session)
    if stored is None:
        message = "No version is published. Publish the starter tables in catalogue/ first."
        raise ApiError(404, "version_not_found", message)
    return stored.source_tables
