import hmac
import secrets
import unicodedata
from datetime import timedelta

from pouncer.config import Settings

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def normalize_code(code: str) -> str:
    """Return the digits of `code` in ASCII, whatever their script and separators."""
    digits = "".join(str(unicodedata.decimal(char)) for char in code if char.isdecimal())
    if len(digits) != CODE_LENGTH:
        raise ValueError(f"code must have {CODE_LENGTH} digits, got {len(digits)}")
    return digits


def hash_code(settings: Settings, code: str) -> str:
    """Return a keyed hash, since an unkeyed hash of 8 digits is reversible by enumeration."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"password-reset:{code}".encode(), "sha256").hexdigest()
