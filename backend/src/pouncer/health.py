from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from pouncer.resources import ResourcesDep
from pouncer.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(resources: ResourcesDep) -> Health:
    """Checks PostgreSQL only, because the API keeps serving without Redis."""
    async with resources.database.open_read_session() as session:
        await session.exec(select(literal(1)))
    return Health(status="ok")
