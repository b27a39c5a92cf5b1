"""Published versions, which never change, and the log of which one is current."""

from datetime import datetime

from sqlalchemy import JSON, BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from kitted.database import Base


class CatalogueVersion(Base):
    __tablename__ = "catalogue_versions"

    version: Mapped[str] = mapped_column(primary_key=True)
    published_at: Mapped[datetime]
    content_hash: Mapped[str]
    response_body: Mapped[bytes]
    # Table name to CSV text.
    source_tables: Mapped[dict[str, str]] = mapped_column(JSON)


class CatalogueActivation(Base):
    """A publication or a restore. The row with the highest id names the current version."""

    __tablename__ = "catalogue_activations"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    version: Mapped[str] = mapped_column(ForeignKey(CatalogueVersion.version))
    activated_at: Mapped[datetime]
