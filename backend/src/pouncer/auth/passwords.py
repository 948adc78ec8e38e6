import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Unlike plain bcrypt, bcrypt_sha256 accepts NUL and does not truncate at 72 bytes.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])

# A hash occupies a core for about 300 ms. Each process hashes on at most half of the cores.
HASH_EXECUTOR = ThreadPoolExecutor(max(1, (os.cpu_count() or 1) // 2), "password-hash")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(HASH_EXECUTOR.submit(PASSWORD_CONTEXT.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None fails at the same cost."""
    return await asyncio.wrap_future(
        HASH_EXECUTOR.submit(PASSWORD_CONTEXT.verify, password, password_hash)
    )
