import secrets

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.translation import get_language_from_request
from django.views.decorators.http import require_safe
from django.views.decorators.vary import vary_on_headers

from links.strings import STRINGS


@require_safe
@vary_on_headers("Accept-Language")
def render_link_page(request: HttpRequest, kind: str) -> HttpResponse:
    """Render the page that a share link shows when the system does not open the app."""
    language = get_language_from_request(request)
    strings = STRINGS[language]
    csp_nonce = secrets.token_urlsafe()
    context = {
        "kind": kind,
        "language": language,
        "strings": strings,
        "title": strings[f"{kind}_title"],
        "description": strings[f"{kind}_description"],
        "csp_nonce": csp_nonce,
        "url_scheme": settings.APPLICATION_URL_SCHEME,
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    response = render(request, "links/page.html", context)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; script-src 'nonce-{csp_nonce}'; style-src 'nonce-{csp_nonce}'; "
        "img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
    return response


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    app_details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APPLICATION_ID}"],
        "components": [{"/": "/g/*"}, {"/": "/c/*"}],
    }
    return JsonResponse({"applinks": {"details": [app_details] if settings.APPLE_TEAM_ID else []}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APPLICATION_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JsonResponse([statement] if fingerprints else [], safe=False)
