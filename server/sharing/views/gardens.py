from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.viewsets import ViewSet

from sharing import selectors, services
from sharing.permissions import IsSignedByCreator
from sharing.schema import (
    BODY_ERRORS,
    LOOKUP_ERRORS,
    RETRY_AFTER_HEADER,
    SIGNATURE_ERRORS,
    SIGNATURE_HEADERS,
    describe_errors,
)
from sharing.serializers import GardenCapacitySerializer, GardenSerializer
from sharing.throttles import CreationThrottle, RequestThrottle


@extend_schema(parameters=[RETRY_AFTER_HEADER])
class GardenViewSet(ViewSet):
    lookup_url_kwarg = "garden_id"
    lookup_value_converter = "uuid"

    def get_permissions(self) -> list[BasePermission]:
        return [] if self.action in ("create", "retrieve") else [IsSignedByCreator()]

    def get_throttles(self) -> list[BaseThrottle]:
        return [CreationThrottle() if self.action == "create" else RequestThrottle()]

    @extend_schema(
        operation_id="createGarden",
        request=GardenSerializer,
        responses={201: GardenSerializer, **describe_errors(*BODY_ERRORS)},
    )
    def create(self, request: Request) -> Response:
        """Create a garden for 10 (small), 40 (medium) or 100 (large) responses."""
        serializer = GardenSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        garden = services.create_garden(**serializer.validated_data)
        return Response(GardenSerializer(garden).data, status=status.HTTP_201_CREATED)

    @extend_schema(
        operation_id="getGarden",
        responses={200: GardenSerializer, **describe_errors(*LOOKUP_ERRORS)},
    )
    def retrieve(self, request: Request, garden_id: UUID) -> Response:
        """Read a garden. Only its creator can learn the number of responses."""
        return Response(GardenSerializer(selectors.get_garden(garden_id)).data)

    @extend_schema(
        operation_id="enlargeGarden",
        parameters=SIGNATURE_HEADERS,
        request=GardenCapacitySerializer,
        responses={
            200: GardenSerializer,
            **describe_errors(*BODY_ERRORS, *LOOKUP_ERRORS, *SIGNATURE_ERRORS),
        },
    )
    def partial_update(self, request: Request, garden_id: UUID) -> Response:
        """Set a garden's capacity. A smaller capacity than the current one is a 400."""
        self.check_object_permissions(request, selectors.get_garden_without_ciphertext(garden_id))
        serializer = GardenCapacitySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.enlarge_garden(garden_id=garden_id, **serializer.validated_data)
        return Response(GardenSerializer(selectors.get_garden(garden_id)).data)

    @extend_schema(
        operation_id="deleteGarden",
        parameters=SIGNATURE_HEADERS,
        responses={204: None, **describe_errors(*LOOKUP_ERRORS, *SIGNATURE_ERRORS)},
    )
    def destroy(self, request: Request, garden_id: UUID) -> Response:
        """Delete a garden and its responses."""
        self.check_object_permissions(request, selectors.get_garden_without_ciphertext(garden_id))
        services.delete_garden(garden_id=garden_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
