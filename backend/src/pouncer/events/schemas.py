from enum import StrEnum

from pydantic import Field

from pouncer.schemas import ApiModel


class EventType(StrEnum):
    READY = "ready"
    PHOTOS_CHANGED = "photosChanged"
    SIGNED_OUT = "signedOut"
    ACCOUNT_DELETED = "accountDeleted"


class EventsAuthentication(ApiModel):
    """The client's first and only message on `WS /events`."""

    token: str = Field(max_length=1024)


class ServerEvent(ApiModel):
    """A server message on `WS /events`. `ready` confirms authentication.

    Close code 1008 follows a rejected token, `signedOut` and `accountDeleted`. After any other
    close code, the client reconnects with backoff.
    """

    type: EventType
