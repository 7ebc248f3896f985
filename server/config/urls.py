from django.urls import include, path, re_path

from sharing import error_handlers

urlpatterns = [
    path("", include("sharing.urls")),
    path("", include("links.urls")),
    # A route instead of handler404, which DEBUG replaces with an HTML page.
    re_path(r"", error_handlers.handle_unknown_route),
]

handler400 = error_handlers.handle_bad_request
handler500 = error_handlers.handle_server_error
