import secrets
import string

ID_ALPHABET = string.ascii_lowercase + string.digits
ID_RANDOM_LENGTH = 12

# People read and type codes, so the look-alike characters I, O, 0 and 1 are excluded.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


def generate_id(prefix: str) -> str:
    return f"{prefix}_{_generate_text(ID_ALPHABET, ID_RANDOM_LENGTH)}"


def generate_code(length: int) -> str:
    return _generate_text(CODE_ALPHABET, length)


def _generate_text(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))
