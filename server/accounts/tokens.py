from typing import Any

from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import Session, User

SESSION_CLAIM = "sid"


class RevokedTokenError(AuthenticationFailed):
    default_code = "revoked_token"
    default_detail = "The token has been revoked."


def start_session(user: User) -> str:
    session = Session.objects.create(user=user, expires_at=timezone.now() + AccessToken.lifetime)
    return _encode_token(str(session.id))


def renew_session(session_id: str) -> str:
    """Earlier tokens stay valid, so that a lost response cannot sign the user out."""
    Session.objects.filter(id=session_id).update(expires_at=timezone.now() + AccessToken.lifetime)
    return _encode_token(session_id)


def _encode_token(session_id: str) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = session_id
    return str(token)


def get_session_id(request: Request) -> str:
    assert isinstance(request.auth, Token)
    return str(request.auth[SESSION_CLAIM])


def get_user(request: Request) -> User:
    assert isinstance(request.user, User)
    return request.user


def lock_user(user: User, *, no_key: bool = False) -> None:
    """Lock the row until the transaction ends. With `no_key`, others can still reference it."""
    if not User.objects.select_for_update(no_key=no_key).filter(id=user.id).exists():
        raise RevokedTokenError


class SessionTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.get(session=validated_token[SESSION_CLAIM])
        except User.DoesNotExist as error:
            raise RevokedTokenError from error


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Describes the authentication class in openapi.yaml."""

    target_class = "accounts.tokens.SessionTokenAuthentication"
