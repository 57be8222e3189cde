import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from tests.accounts import COLLECTIONS, get_error, sign_up

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = [
    (method.upper(), path, operation.get("security") == [])
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if method != "parameters"
]
PROTECTED_ROUTES = [(method, path) for method, path, is_public in OPERATIONS if not is_public]


def fill_path(path, record_id):
    return re.sub(r"{\w+}", str(record_id), path)


def read_records(account):
    page = account.pull()
    return [page[collection] for collection in (*COLLECTIONS.values(), "user")]


@pytest.fixture
def shared_id(account):
    """One id that names a record of every type in `account`."""
    record_id = str(uuid4())
    for path in COLLECTIONS:
        account.put(path, record_id, record_id, notes="private", ownership="private")
    return record_id


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}], ids=["missing", "malformed"])
def test_route_requires_a_token(client, method, path, headers):
    response = client.open(fill_path(path, uuid4()), method=method, headers=headers)
    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_neither_serves_nor_changes_another_users_records(client, account, shared_id, method, path):
    expected_records = read_records(account)
    response = sign_up(client).request(method, fill_path(path, shared_id), json={"horseId": shared_id})
    assert b"private" not in response.data
    assert read_records(account) == expected_records


@pytest.mark.parametrize("path", COLLECTIONS)
def test_put_with_another_users_id_creates_a_separate_record(client, account, shared_id, path):
    expected_records = read_records(account)
    other_account = sign_up(client)
    response = other_account.put(path, shared_id, other_account.create("horses"), userId=account.user["id"])
    assert response.status_code == 200
    assert b"private" not in response.data
    assert read_records(account) == expected_records


@pytest.mark.parametrize("path", ["rides", "health-events"])
def test_another_users_horse_is_not_a_parent(client, shared_id, path):
    assert get_error(sign_up(client).put(path, horse_id=shared_id)) == (409, "parent_missing")


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://preview.example.com", True), ("https://other.example.com", False)]
)
def test_cors_allows_only_configured_origins(client, origin, is_allowed):
    response = client.get("/healthz", headers={"Origin": origin})
    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
