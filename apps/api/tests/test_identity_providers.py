import json
from dataclasses import replace
from threading import Thread

import pytest
from werkzeug import Response
from werkzeug.serving import make_server

from dev.identity_issuer import ISSUER, build_test_provider, issue_id_token
from tests.accounts import get_error
from tests.test_platform_sign_in import CODE_CHALLENGE, EMAIL, sign_in


@pytest.fixture
def key_response(external_services):
    """The response of a local `jwks_uri`, from which the provider fetches its keys."""
    provider = build_test_provider()
    response = Response(json.dumps(provider.metadata["jwks"]))
    server = make_server("127.0.0.1", 0, response)
    metadata = {"issuer": ISSUER, "jwks_uri": f"http://127.0.0.1:{server.port}"}
    external_services.identity_providers = [replace(provider, metadata=metadata)]
    Thread(target=server.serve_forever, args=[0.01]).start()
    yield response
    server.shutdown()


def test_keys_are_fetched_once(client, key_response):
    id_token = issue_id_token(EMAIL, CODE_CHALLENGE)
    assert sign_in(client, id_token).status_code == 200
    key_response.status_code = 500
    assert sign_in(client, id_token).status_code == 200


def test_failing_key_server_is_an_outage_and_not_a_refusal(client, key_response):
    key_response.status_code = 500
    assert get_error(sign_in(client, issue_id_token(EMAIL, CODE_CHALLENGE))) == (503, "service_unavailable")
