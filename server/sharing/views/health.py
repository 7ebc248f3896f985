import logging

from django.db import DatabaseError
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sharing.errors import DatabaseUnavailableError
from sharing.models import Garden
from sharing.schema import RETRY_AFTER_HEADER, describe_errors
from sharing.serializers import HealthSerializer

logger = logging.getLogger(__name__)


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth",
        parameters=[RETRY_AFTER_HEADER],
        responses={200: HealthSerializer, **describe_errors(DatabaseUnavailableError)},
    )
    def get(self, request: Request) -> Response:
        """Check that the database answers a query."""
        try:
            Garden.objects.exists()
        except DatabaseError:
            logger.exception("The health check's query failed.")
            raise DatabaseUnavailableError from None
        return Response({"status": "ok"})
