from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

INVALID_STRUCTURE_MESSAGE = "The body must be a JSON object without nested objects or arrays."


class FlatJSONParser(JSONParser):
    """Parses a UTF-8 JSON object of scalar values, the only body structure that the API takes."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        try:
            # The request's charset parameter could otherwise select any Python codec.
            body = super().parse(stream, media_type, {"encoding": "utf-8"})
        except RecursionError:
            raise ParseError(INVALID_STRUCTURE_MESSAGE) from None
        if not isinstance(body, dict):
            raise ParseError(INVALID_STRUCTURE_MESSAGE)
        if any(isinstance(value, dict | list) for value in body.values()):
            raise ParseError(INVALID_STRUCTURE_MESSAGE)
        return body
