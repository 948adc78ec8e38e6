from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field

from pouncer.accounts.models import Account
from pouncer.schemas import ApiModel


class User(ApiModel):
    id: UUID
    email: str | None = Field(description="Null if a social provider gave no verified email.")
    display_name: str
    auth_provider: Literal["email", "social"]
    created_at: datetime

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(
            id=account.id,
            email=account.email,
            display_name=account.display_name,
            auth_provider="social" if account.provider else "email",
            created_at=account.created_at,
        )
