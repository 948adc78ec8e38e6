from fastapi import APIRouter, BackgroundTasks

from pouncer.accounts import service
from pouncer.accounts.schemas import User
from pouncer.auth.dependencies import PrincipalDep
from pouncer.errors import TOKEN_ERRORS, describe_errors
from pouncer.events.schemas import EventType
from pouncer.resources import ResourcesDep
from pouncer.task_queue import TaskName

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(*TOKEN_ERRORS))


@router.get("")
async def get_account(principal: PrincipalDep) -> User:
    return User.from_account(principal.account)


@router.delete("", status_code=204)
async def delete_account(
    principal: PrincipalDep, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> None:
    """Deletes the account, revokes its tokens and schedules the removal of its photo files."""
    account_id = principal.account.id
    await service.delete_account(resources.database, account_id)
    background_tasks.add_task(resources.event_hub.publish, EventType.ACCOUNT_DELETED, account_id)
    background_tasks.add_task(resources.task_queue.enqueue, TaskName.RUN_PURGE_JOBS)
