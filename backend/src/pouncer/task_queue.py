"""The Celery configuration that the API and the worker share."""

import logging
from enum import StrEnum, auto
from uuid import UUID

from celery import Celery
from fastapi.concurrency import run_in_threadpool
from kombu.exceptions import OperationalError

from pouncer.config import Settings

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    SEND_RESET_CODE = auto()
    RUN_PURGE_JOBS = auto()
    DELETE_EXPIRED_DATA = auto()


def create_celery(settings: Settings, **transport_options: float) -> Celery:
    celery = Celery("pouncer", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.broker_transport_options = {
        "global_keyprefix": f"{settings.redis_key_prefix}:",
        **transport_options,
    }
    return celery


class TaskQueue:
    """Publishes tasks from the API, and fails quickly when Redis does not respond."""

    def __init__(self, settings: Settings) -> None:
        timeout = settings.redis_timeout_seconds
        self._celery = create_celery(
            settings, socket_timeout=timeout, socket_connect_timeout=timeout, max_retries=0
        )

    async def enqueue(self, name: TaskName, *row_ids: UUID) -> bool:
        """Return whether the task was published.

        The arguments are row ids only, because Celery stores them in Redis and logs them.
        """
        try:
            await run_in_threadpool(self._celery.send_task, name, row_ids, retry=False)
        except OperationalError as error:
            logger.warning("Task %s not enqueued, Redis is unavailable: %r", name, error)
            return False
        return True

    def close(self) -> None:
        self._celery.close()
