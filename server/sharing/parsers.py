from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class FlatJSONParser(JSONParser):
    """Parses a UTF-8 JSON object of scalar values, the only body structure that the API takes."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        body = stream.read().lstrip()
        # No valid field value contains a bracket, so nesting is refused before the decoder can
        # exceed the recursion limit or allocate half a million lists.
        if not body.startswith(b"{") or body.count(b"{") > 1 or b"[" in body:
            raise ParseError("The body must be a JSON object without nested objects or arrays.")
        # The request's charset parameter could otherwise select any Python codec.
        return super().parse(BytesIO(body), media_type, {"encoding": "utf-8"})
