"""The Celery entry point: `celery --app pouncer.worker worker --beat`."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from datetime import timedelta
from uuid import UUID

from aiosmtplib import SMTPException

from pouncer import cleanup
from pouncer.accounts import tasks as account_tasks
from pouncer.config import Settings, load_settings
from pouncer.database import OUTAGE_EXCEPTIONS, Database
from pouncer.password_reset import tasks as password_reset_tasks
from pouncer.task_queue import TaskName, create_celery

# No phone waits for a task, and the hourly cleanup scans whole tables.
DATABASE_TIMEOUT_SECONDS = 60

settings = load_settings(Settings)
app = create_celery(settings)
app.conf.beat_schedule = {
    "retry leftover purge jobs": {
        "task": TaskName.RUN_PURGE_JOBS.value,
        "schedule": timedelta(minutes=1),
    },
    "delete expired data": {
        "task": TaskName.DELETE_EXPIRED_DATA.value,
        "schedule": timedelta(hours=1),
    },
}


def run_task(task: Callable[..., Awaitable[None]], *row_ids: UUID) -> None:
    """Run an async task with its own pool, since a connection belongs to one event loop."""

    async def run_with_database() -> None:
        async with aclosing(Database(settings, DATABASE_TIMEOUT_SECONDS)) as database:
            await task(settings, database, *row_ids)

    asyncio.run(run_with_database())


@app.task(
    name=TaskName.SEND_RESET_CODE.value,
    autoretry_for=(SMTPException, *OUTAGE_EXCEPTIONS),
    retry_backoff=5,
    max_retries=6,
)
def send_reset_code(reset_id: UUID) -> None:
    run_task(password_reset_tasks.send_reset_code, reset_id)


@app.task(name=TaskName.RUN_PURGE_JOBS.value)
def run_purge_jobs() -> None:
    run_task(account_tasks.run_purge_jobs)


@app.task(name=TaskName.DELETE_EXPIRED_DATA.value)
def delete_expired_data() -> None:
    run_task(cleanup.delete_expired_data)
