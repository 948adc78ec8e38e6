from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class AuthSession(SQLModel, table=True):
    """One sign-in on one phone. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime
