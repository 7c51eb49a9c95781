import hashlib
import secrets
import unicodedata

# Crockford's Base32, which omits the letters that look like 0 and 1.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
LOOKALIKE_TRANSLATION = str.maketrans("OIL", "011")
GROUP_COUNT = 5
GROUP_LENGTH = 4


def generate_recovery_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_recovery_code(code: str) -> bytes:
    """Hash `code` regardless of case, width and separators. Its 100 bits need no slow hash."""
    normalized = unicodedata.normalize("NFKC", code).upper().translate(LOOKALIKE_TRANSLATION)
    return hashlib.sha256("".join(filter(str.isalnum, normalized)).encode()).digest()
