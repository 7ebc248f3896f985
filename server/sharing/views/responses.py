from collections.abc import Sequence
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from sharing import selectors, services
from sharing.errors import GardenFullError
from sharing.permissions import IsSignedByCreator
from sharing.schema import (
    BODY_ERRORS,
    LOOKUP_ERRORS,
    RETRY_AFTER_HEADER,
    SIGNATURE_ERRORS,
    SIGNATURE_HEADERS,
    describe_errors,
)
from sharing.serializers import GardenResponseSerializer, encode_response_list


@extend_schema(parameters=[RETRY_AFTER_HEADER])
class GardenResponseViewSet(ViewSet):
    lookup_url_kwarg = "response_id"
    lookup_value_converter = "uuid"

    def get_permissions(self) -> Sequence[BasePermission]:
        return [] if self.action == "create" else [IsSignedByCreator()]

    @extend_schema(
        operation_id="saveResponse",
        request=GardenResponseSerializer,
        responses={
            200: OpenApiResponse(GardenResponseSerializer, "Replaced; `createdAt` is unchanged."),
            201: OpenApiResponse(GardenResponseSerializer, "Created."),
            **describe_errors(*BODY_ERRORS, *LOOKUP_ERRORS, GardenFullError),
        },
    )
    def create(self, request: Request, garden_id: UUID) -> Response:
        """Create a response, or replace the one with the same `id`, even in a full garden.

        An `id` that belongs to another garden is a 400.
        """
        serializer = GardenResponseSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        garden_response, is_created = services.save_response(
            garden_id=garden_id, **serializer.validated_data
        )
        return Response(
            GardenResponseSerializer(garden_response).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )

    @extend_schema(
        operation_id="listResponses",
        parameters=SIGNATURE_HEADERS,
        responses={
            200: GardenResponseSerializer(many=True),
            **describe_errors(*LOOKUP_ERRORS, *SIGNATURE_ERRORS),
        },
    )
    def list(self, request: Request, garden_id: UUID) -> HttpResponse:
        """List a garden's responses, oldest first."""
        garden = selectors.get_garden_without_ciphertext(garden_id)
        self.check_object_permissions(request, garden)
        body = encode_response_list(selectors.list_responses(garden))
        return HttpResponse(body, content_type="application/json")

    @extend_schema(
        operation_id="deleteResponse",
        parameters=SIGNATURE_HEADERS,
        responses={204: None, **describe_errors(*LOOKUP_ERRORS, *SIGNATURE_ERRORS)},
    )
    def destroy(self, request: Request, garden_id: UUID, response_id: UUID) -> Response:
        """Delete a response, which frees one unit of capacity.

        A response that is already deleted is a 404: a 410 always refers to the garden.
        """
        self.check_object_permissions(request, selectors.get_garden_without_ciphertext(garden_id))
        services.delete_response(garden_id=garden_id, response_id=response_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
