import json
from io import BytesIO
from uuid import uuid4

import pytest

from hoofnote.config import MAX_JSON_BYTES
from tests.accounts import build_body, format_instant, get_error

INVALID_FIELDS = [
    ("horses", "name", "  "),
    ("horses", "name", "x" * 41),
    ("horses", "name", "a\0b"),
    ("horses", "heightHands", 7.3),
    ("horses", "heightHands", 15.5),
    ("horses", "weightKg", 1501),
    ("horses", "weightKg", "NaN"),
    ("horses", "birthYear", 10**30),
    ("horses", "createdAt", "0001-01-01T00:00:00+14:00"),
    ("horses", "updatedAt", "2026-03-01T09:00:00"),
    ("rides", "rating", 11),
    ("rides", "rating", 7.5),
    ("rides", "rating", True),
    ("rides", "durationMin", 0),
    ("rides", "durationMin", 601),
    ("rides", "notes", "x" * 10_001),
    ("rides", "startedAt", format_instant(days=2)),
    ("rides", "horseId", 5),
    ("health-events", "type", "grooming"),
    ("health-events", "date", format_instant(days=3)[:10]),
    ("health-events", "date", "0001-01-01"),
    ("health-events", "cost", -1),
    ("health-events", "cost", 1e300),
    ("providers", "role", "groom"),
]


def put_raw_body(account, body):
    return account.request("PUT", f"/horses/{uuid4()}", data=body, content_type="application/json")


@pytest.mark.parametrize(("path", "field_name", "value"), INVALID_FIELDS, ids=lambda value: repr(value)[:14])
def test_invalid_field_is_named(account, path, field_name, value):
    response = account.put(path, horse_id=account.create("horses"), **{field_name: value})
    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fieldErrors"]) == [field_name]


def test_tomorrow_in_the_furthest_time_zone_is_accepted(account):
    date = format_instant(days=1, hours=14)[:10]
    assert account.put("health-events", horse_id=account.create("horses"), date=date).status_code == 200


@pytest.mark.parametrize(
    "body",
    ["", "{", "[" * 100_000, b"\xff", '{"weightKg": NaN}', json.dumps(build_body("horses", name="\ud800"))],
    ids=["empty", "truncated", "deep nesting", "not UTF-8", "NaN", "lone surrogate"],
)
def test_malformed_json_is_refused(account, body):
    assert get_error(put_raw_body(account, body)) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["[]", "null", "5"])
def test_body_that_is_not_an_object_is_refused(account, body):
    assert get_error(put_raw_body(account, body)) == (422, "validation_failed")


def test_body_over_the_size_limit_is_refused(account):
    assert get_error(put_raw_body(account, " " * (256 * 1024 + 1))) == (413, "payload_too_large")


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_chunked_body_over_the_size_limit_is_refused(account):
    response = account.request(
        "PATCH",
        "/account",
        input_stream=BytesIO(b'{"units": "' + b" " * MAX_JSON_BYTES + b'"}'),
        headers={"Content-Type": "application/json", "Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )
    assert get_error(response) == (413, "payload_too_large")
