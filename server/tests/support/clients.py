import json

from django.test import Client

from tests.support.builders import sign_request


class ApiClient(Client):
    """Django's test client, with JSON bodies and the creator's signature."""

    def post(self, path, data=None, content_type="application/json", **kwargs):
        return super().post(path, data, content_type, **kwargs)

    def send(self, method, path, body=b"", headers=None):
        return self.generic(method, path, body, content_type="application/json", headers=headers)

    def send_signed(self, method, path, payload=None):
        body = b"" if payload is None else json.dumps(payload).encode()
        return self.send(method, path, body, sign_request(method, path, body))


def get_error(response):
    """Return the status code and the error code, after checking the error's JSON structure."""
    body = response.json()
    assert set(body) == {"code", "detail"}
    return response.status_code, body["code"]
