import math
from datetime import datetime

from django.utils import timezone
from rest_framework.exceptions import APIException


class ApiError(APIException):
    def __init__(self, status_code: int, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.field = field


class LimitExceededError(ApiError):
    def __init__(self, code: str, message: str, resets_at: datetime) -> None:
        super().__init__(429, code, message)
        # DRF's exception handler writes `wait` to the Retry-After header.
        self.wait = max(1, math.ceil((resets_at - timezone.now()).total_seconds()))
