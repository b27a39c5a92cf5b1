from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kitted.accounts.models import User
from kitted.database import Base


class StoredBuild(Base):
    __tablename__ = "builds"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]
    # The record's JSON as clients receive it. It is validated on write and never parsed again.
    document: Mapped[str]
