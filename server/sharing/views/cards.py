from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.viewsets import ViewSet

from sharing import selectors, services
from sharing.schema import BODY_ERRORS, LOOKUP_ERRORS, RETRY_AFTER_HEADER, describe_errors
from sharing.serializers import ShareCardReceiptSerializer, ShareCardSerializer
from sharing.throttles import CreationThrottle, RequestThrottle


@extend_schema(parameters=[RETRY_AFTER_HEADER])
class ShareCardViewSet(ViewSet):
    lookup_url_kwarg = "card_id"
    lookup_value_converter = "uuid"

    def get_throttles(self) -> list[BaseThrottle]:
        return [CreationThrottle() if self.action == "create" else RequestThrottle()]

    @extend_schema(
        operation_id="createCard",
        request=ShareCardSerializer,
        responses={201: ShareCardReceiptSerializer, **describe_errors(*BODY_ERRORS)},
    )
    def create(self, request: Request) -> Response:
        """Create a share card that expires in 45 days."""
        serializer = ShareCardSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        card = services.create_card(**serializer.validated_data)
        return Response(ShareCardReceiptSerializer(card).data, status=status.HTTP_201_CREATED)

    @extend_schema(
        operation_id="getCard",
        responses={200: ShareCardSerializer, **describe_errors(*LOOKUP_ERRORS)},
    )
    def retrieve(self, request: Request, card_id: UUID) -> Response:
        """Read a share card."""
        return Response(ShareCardSerializer(selectors.get_card(card_id)).data)
