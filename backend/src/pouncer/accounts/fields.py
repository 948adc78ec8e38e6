"""Validation and normalization of the values that identify an account."""

import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

MAX_DISPLAY_NAME_LENGTH = 64


def normalize_email(email: str) -> str:
    """Return the canonical form of `email`, or raise a `ValueError` that names the cause."""
    # NFKC also maps the full-width letters and "@" of East Asian keyboards to ASCII.
    lowercase_email = unicodedata.normalize("NFKC", email).strip().lower()
    return validate_email(lowercase_email, check_deliverability=False).normalized


def compose_unicode(value: object) -> object:
    """Apply NFC before the length check, since keyboards differ in how they encode accents."""
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


def normalize_display_name(name: str) -> str:
    """Replace each run of whitespace and control characters in `name` with one space."""
    characters = (" " if unicodedata.category(char) in ("Cc", "Cs") else char for char in name)
    return " ".join("".join(characters).split())


def choose_display_name(name: str | None, email: str | None) -> str:
    """Return `name`, or the local part of `email` if `name` is blank."""
    chosen_name = normalize_display_name(name or "") or (email or "").rpartition("@")[0]
    return chosen_name[:MAX_DISPLAY_NAME_LENGTH]


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1, max_length=128), BeforeValidator(compose_unicode)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), BeforeValidator(compose_unicode)]
DisplayName = Annotated[
    str, Field(max_length=MAX_DISPLAY_NAME_LENGTH), BeforeValidator(compose_unicode)
]
