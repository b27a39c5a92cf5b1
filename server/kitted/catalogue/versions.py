"""Queries on the stored versions."""

from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kitted.catalogue.curator_schemas import VersionSummary
from kitted.catalogue.models import CatalogueActivation, CatalogueVersion
from kitted.catalogue.publication import Publication
from kitted.catalogue.schemas import Catalogue
from kitted.live.notifications import notify_catalogue_published

PUBLICATION_LOCK_NAME = "kitted_catalogue_publication"

CURRENT_VERSION_QUERY = (
    select(CatalogueActivation.version).order_by(CatalogueActivation.id.desc()).limit(1)
)


async def lock_publication(session: AsyncSession) -> None:
    """Wait for any other import or restore. The lock lasts until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(PUBLICATION_LOCK_NAME))))


async def find_current_version(session: AsyncSession) -> CatalogueVersion | None:
    return await session.scalar(
        select(CatalogueVersion).where(
            CatalogueVersion.version == CURRENT_VERSION_QUERY.scalar_subquery()
        )
    )


async def list_versions(session: AsyncSession) -> list[VersionSummary]:
    """Return every version, newest first."""
    current_version = await session.scalar(CURRENT_VERSION_QUERY)
    rows = await session.execute(
        select(CatalogueVersion.version, CatalogueVersion.published_at).order_by(
            CatalogueVersion.published_at.desc()
        )
    )
    return [
        VersionSummary(
            version=version,
            published_at=published_at.astimezone(UTC),
            is_current=version == current_version,
        )
        for version, published_at in rows
    ]


def decode_publication(stored: CatalogueVersion) -> Publication:
    catalogue = Catalogue.model_validate_json(stored.response_body)
    return Publication(catalogue, stored.source_tables, stored.content_hash)


async def insert_version(session: AsyncSession, publication: Publication) -> None:
    # Content that returns on the day of its first publication has the same version string.
    await session.execute(
        insert(CatalogueVersion)
        .values(
            version=publication.catalogue.version,
            published_at=publication.catalogue.published_at,
            content_hash=publication.content_hash,
            response_body=publication.catalogue.model_dump_json().encode(),
            source_tables=publication.source_tables,
        )
        .on_conflict_do_nothing()
    )


async def activate_version(session: AsyncSession, version: str) -> None:
    session.add(CatalogueActivation(version=version, activated_at=datetime.now(UTC)))
    await notify_catalogue_published(session)
