from django.urls import path, re_path

from links import views

urlpatterns = [
    # The rest of the path can hold a key, so the server neither parses nor echoes it.
    re_path(r"^g/", views.render_link_page, {"kind": "garden"}),
    re_path(r"^c/", views.render_link_page, {"kind": "card"}),
    path(".well-known/apple-app-site-association", views.get_apple_association),
    path(".well-known/assetlinks.json", views.get_android_association),
]
