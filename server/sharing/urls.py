from django.urls import path
from rest_framework.routers import SimpleRouter

from sharing.views.cards import ShareCardViewSet
from sharing.views.gardens import GardenViewSet
from sharing.views.health import HealthView
from sharing.views.responses import GardenResponseViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("gardens", GardenViewSet, basename="garden")
router.register("gardens/<uuid:garden_id>/responses", GardenResponseViewSet, basename="response")
router.register("cards", ShareCardViewSet, basename="card")

urlpatterns = [*router.urls, path("health", HealthView.as_view())]
