from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters: 19 MiB, two iterations, one lane.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return password_hasher.hash(password)


def verify_password(password: str, password_hash: str) -> bool:
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False
