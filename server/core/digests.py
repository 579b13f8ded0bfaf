from django.utils.crypto import salted_hmac

DIGEST_LENGTH = 64


def compute_digest(purpose: str, value: str) -> str:
    """Hash with SECRET_KEY, so that a database copy alone cannot confirm a guessed value."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
