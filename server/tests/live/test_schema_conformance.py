"""Schemathesis sends valid and invalid requests that it derives from openapi.yaml."""

from urllib.parse import urlsplit

import pytest
import schemathesis
from django.utils.encoding import force_bytes
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.builders import (
    build_card_payload,
    build_garden_payload,
    build_response_payload,
    create_card,
    create_garden,
    create_response,
    sign_request,
)
from tests.support.processes import PROXY_HEADERS, SERVER_DIRECTORY, TIMEOUT_SECONDS

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "suppress-health-check": ["all"],
        "generation": {"max-examples": 25, "database": "none"},
    }
)

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml", config=CONFIG)


def add_signature(request):
    path = urlsplit(request.url).path
    request.headers.update(sign_request(request.method, path, force_bytes(request.body or b"")))
    return request


def validate_case(case, gunicorn, auth=None):
    return case.call_and_validate(
        base_url=gunicorn.url,
        headers=PROXY_HEADERS,
        checks=CHECKS,
        auth=auth,
        timeout=TIMEOUT_SECONDS,
    )


@schema.parametrize()
def test_generated_request_conforms(case, gunicorn):
    validate_case(case, gunicorn)


@schema.include(path_regex="{").parametrize()
def test_signed_request_for_stored_rows_conforms(case, gunicorn):
    """A generated id only ever reaches the 404 response."""
    garden = create_garden()
    stored_ids = {
        "gardenId": garden.id,
        "responseId": create_response(garden).id,
        "cardId": create_card().id,
    }
    case.path_parameters = {name: str(stored_ids[name]) for name in case.path_parameters}

    validate_case(case, gunicorn, auth=add_signature)


@pytest.mark.parametrize(
    ("path", "build_payload"),
    [
        ("/gardens", build_garden_payload),
        ("/gardens/{gardenId}/responses", build_response_payload),
        ("/cards", build_card_payload),
    ],
)
def test_successful_creation_conforms(gunicorn, garden, path, build_payload):
    """A generated body seldom has both a valid expiry and valid byte lengths."""
    case = schema[path]["POST"].Case(
        path_parameters={"gardenId": str(garden.id)}, body=build_payload()
    )

    assert validate_case(case, gunicorn).status_code == 201
