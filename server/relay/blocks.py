import hashlib
import re
from dataclasses import asdict, dataclass
from urllib.parse import urlencode

from django.conf import settings
from django.core import signing
from django.urls import reverse

from relay.models import Block

SIGNING_SALT = "relay.block"
SUBADDRESS_PATTERN = re.compile(r"\+[^@]*")


@dataclass(frozen=True)
class BlockLink:
    """The signed content of a link. It needs no mail row, so it works after the purge."""

    sender: str
    pair_digest: str
    language: str


def _compute_pair_digest(sender: str, recipient: str) -> str:
    # name+tag@ is the mailbox of name@, so a tag on either address must not bypass a block.
    pair = SUBADDRESS_PATTERN.sub("", f"{sender} {recipient}")
    # Unkeyed, so that blocks survive a change of SECRET_KEY.
    return hashlib.sha256(pair.encode()).hexdigest()


def is_blocked(sender: str, recipient: str) -> bool:
    return Block.objects.filter(pair_digest=_compute_pair_digest(sender, recipient)).exists()


def build_block_url(sender: str, recipient: str, language: str) -> str:
    link = BlockLink(sender, _compute_pair_digest(sender, recipient), language)
    # Django logs a request's path but not its query.
    query = urlencode({"token": signing.dumps(asdict(link), salt=SIGNING_SALT)})
    return f"{settings.PUBLIC_URL}{reverse('block')}?{query}"


def parse_block_token(token: str) -> BlockLink:
    """Raises BadSignature unless this server issued `token`."""
    return BlockLink(**signing.loads(token, salt=SIGNING_SALT))
