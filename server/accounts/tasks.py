from celery import shared_task
from django.utils import timezone

from accounts.models import Session, SignInCode


@shared_task
def purge_expired_sign_ins() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(expires_at__lte=now).delete()
