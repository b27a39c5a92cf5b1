"""A worker's copy of the current version, serialised and compressed once."""

import asyncio
import gzip
from dataclasses import dataclass

from kitted.catalogue.schemas import Catalogue
from kitted.catalogue.versions import find_current_version
from kitted.database import SessionFactory


@dataclass(frozen=True)
class CachedVersion:
    catalogue: Catalogue
    body: bytes
    gzip_body: bytes


def build_cached_version(body: bytes) -> CachedVersion:
    # A fixed mtime gives every worker identical bytes.
    return CachedVersion(Catalogue.model_validate_json(body), body, gzip.compress(body, mtime=0))


class CatalogueCache:
    def __init__(self, session_factory: SessionFactory) -> None:
        self.current: CachedVersion | None = None
        self._session_factory = session_factory
        self._reload_lock = asyncio.Lock()

    @property
    def catalogue(self) -> Catalogue | None:
        return self.current.catalogue if self.current else None

    async def reload(self) -> None:
        """Load the current version. On a database error, raise and keep the cached one."""
        # Without the lock, a slow reload could overwrite the result of a later one.
        async with self._reload_lock:
            async with self._session_factory() as session:
                stored = await find_current_version(session)
            if stored and (self.current is None or self.current.body != stored.response_body):
                self.current = await asyncio.to_thread(build_cached_version, stored.response_body)
