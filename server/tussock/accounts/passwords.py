import secrets
import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Omits the characters that are misread when copied by hand: 0, 1, i, l and o.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

# OWASP's Argon2id parameters: 19 MiB, two iterations, one lane.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def normalize_password(password: str) -> str:
    """Return one form of password for keyboards that encode an accented letter differently."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_hasher.hash(normalize_password(password))


def verify_password(password: str, password_hash: str) -> bool:
    try:
        return password_hasher.verify(password_hash, normalize_password(password))
    except VerifyMismatchError:
        return False


def generate_temporary_password() -> str:
    """Return a password such as "k7mq-x3vd-9hpt", which has 59 random bits."""
    groups = (
        "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3)
    )
    return "-".join(groups)
