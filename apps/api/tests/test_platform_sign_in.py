import re
from urllib.parse import parse_qsl, urlsplit

import pytest
from joserfc.jwk import RSAKey

from dev.identity_issuer import SIGNING_KEY, issue_id_token
from hoofnote.adapters.identity_providers import build_apple_provider, build_google_provider
from tests.accounts import get_error

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
EMAIL = "rider@example.com"
REFUSED = (401, "invalid_credentials")


def sign_in(client, id_token, **overrides):
    body = {"identityProvider": "dev", "idToken": id_token, "nonce": CODE_VERIFIER, **overrides}
    return client.post("/auth/platform", json=body)


def authorize(client, redirect_uri="hoofnote://sign-in"):
    query = {"redirect_uri": redirect_uri, "state": "app-state", "code_challenge": CODE_CHALLENGE}
    return client.get(client.get("/auth/providers").json[0]["authorizationEndpoint"], query_string=query)


def complete_browser_flow(client, redirect_uri, form):
    """Submit the issuer's page, and return the address and the parameters that the app receives."""
    page = client.post(authorize(client, redirect_uri).location, data=form).text
    fields = dict(re.findall(r'name="(\w+)" value="([^"]*)"', page))
    address, fragment = client.post("/auth/platform/callback", data=fields).location.split("#")
    return address, dict(parse_qsl(fragment))


@pytest.mark.parametrize(
    "redirect_uri", ["hoofnote://sign-in", "exp://192.168.1.20:8081/--/sign-in", "http://localhost:8081"]
)
def test_browser_flow_signs_in(client, redirect_uri):
    address, result = complete_browser_flow(client, redirect_uri, {"email": EMAIL})
    assert (address, result["state"]) == (redirect_uri, "app-state")
    assert sign_in(client, result["id_token"]).json["user"]["email"] == EMAIL


def test_cancellation_reaches_the_app(client):
    _, result = complete_browser_flow(client, "hoofnote://sign-in", {"cancel": ""})
    assert result == {"error": "access_denied", "state": "app-state"}


@pytest.mark.parametrize(
    "redirect_uri", ["https://example.com", "http://localhost:80@example.com", "other://"]
)
def test_redirect_to_another_address_is_refused(client, redirect_uri):
    assert get_error(authorize(client, redirect_uri)) == (422, "validation_failed")


def test_callback_refuses_a_state_from_elsewhere(client):
    response = client.post("/auth/platform/callback", data={"state": "forged", "id_token": "token"})
    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("build_provider", "host", "response_type", "scope"),
    [
        (build_apple_provider, "appleid.apple.com", "code id_token", "email"),
        (build_google_provider, "accounts.google.com", "id_token", "openid email"),
    ],
)
def test_provider_is_asked_for_a_form_post(
    client, external_services, build_provider, host, response_type, scope
):
    external_services.identity_providers = [build_provider("client-id")]
    url = urlsplit(authorize(client).location)
    query = dict(parse_qsl(url.query))
    assert (url.hostname, query["response_type"], query["scope"]) == (host, response_type, scope)
    assert query["response_mode"] == "form_post"
    assert query["redirect_uri"] == "http://localhost/auth/platform/callback"


def test_unconfigured_provider_is_neither_listed_nor_accepted(client, external_services):
    external_services.identity_providers = []
    assert client.get("/auth/providers").json == []
    assert get_error(sign_in(client, issue_id_token(EMAIL, CODE_CHALLENGE))) == (404, "not_found")


def test_new_account_has_the_given_settings_and_no_password(client):
    id_token = issue_id_token(EMAIL, CODE_CHALLENGE, email_verified="true")
    user = sign_in(client, id_token, timeZone="Europe/London").json["user"]
    assert (user["timeZone"], user["hasPassword"]) == ("Europe/London", False)


def test_subject_identifies_the_account_after_its_email_changes(client):
    tokens = [issue_id_token(email, CODE_CHALLENGE, sub="1") for email in (EMAIL, "new@example.com")]
    assert len({sign_in(client, token).json["user"]["id"] for token in tokens}) == 1


def test_identity_is_not_linked_by_email(client, account):
    id_token = issue_id_token(account.user["email"].upper(), CODE_CHALLENGE)
    assert get_error(sign_in(client, id_token)) == (409, "email_in_use")


@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://other.invalid"}, {"aud": "other"}, {"exp": 1}, {"email_verified": "false"}],
    ids=lambda claims: next(iter(claims)),
)
def test_wrong_claim_is_refused(client, claims):
    assert get_error(sign_in(client, issue_id_token(EMAIL, CODE_CHALLENGE, **claims))) == REFUSED


def test_intercepted_token_is_useless_without_the_verifier(client):
    id_token = issue_id_token(EMAIL, CODE_CHALLENGE)
    assert get_error(sign_in(client, id_token, nonce=CODE_CHALLENGE)) == REFUSED


def test_signature_of_another_key_is_refused(client):
    key = RSAKey.generate_key(2048, {"kid": SIGNING_KEY.kid})
    assert get_error(sign_in(client, issue_id_token(EMAIL, CODE_CHALLENGE, key))) == REFUSED


@pytest.mark.parametrize(
    "id_token",
    [
        "token",
        "a.b.c",
        "é.é.é",
        "eyJhbGciOiJub25lIn0.e30.",
        "W10.e30.e30",
        "WyJhbGciXQ.e30.e30",
        "MQ.e30.e30",
    ],
)
def test_malformed_token_is_refused(client, id_token):
    assert get_error(sign_in(client, id_token)) == REFUSED
