from django.core.signing import BadSignature
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from relay.blocks import parse_block_token
from relay.models import Block


# The signed token authorizes the POST, which mail clients also send without cookies (RFC 8058).
@csrf_exempt
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def handle_block_page(request: HttpRequest) -> HttpResponse:
    try:
        link = parse_block_token(request.GET.get("token", ""))
    except BadSignature:
        with translation.override(translation.get_language_from_request(request)):
            return render(request, "relay/invalid_link.html", status=404)

    blocks = Block.objects.filter(pair_digest=link.pair_digest)
    if request.method == "POST":
        if request.POST.get("action") == "unblock":
            blocks.delete()
        else:
            Block.objects.get_or_create(pair_digest=link.pair_digest)

    context = {
        "sender": link.sender,
        "is_blocked": blocks.exists(),
        "has_changed": request.method == "POST",
    }
    with translation.override(link.language):
        return render(request, "relay/block.html", context)
