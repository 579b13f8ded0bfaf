import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from core.digests import DIGEST_LENGTH


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"


class Session(models.Model):
    """One sign-in. Deleting it revokes its token and every token renewed from that."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Session of user {self.user_id}"


class SignInCode(models.Model):
    """The latest code mailed to an address."""

    email = models.EmailField(primary_key=True)
    digest = models.CharField(max_length=DIGEST_LENGTH)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Sign-in code expiring at {self.expires_at}"
