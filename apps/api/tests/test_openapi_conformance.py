"""Requests generated from openapi.json get no 5xx, and only responses that the file describes."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from hoofnote.extensions import limiter
from tests.accounts import PASSWORD, format_instant
from tests.files import create_photo, upload_export
from tests.test_access import OPENAPI

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_dict(OPENAPI)


@pytest.fixture
def valid_values(pro_account, external_services, monkeypatch):
    """Values that generation cannot guess, without which few requests would get past validation."""
    monkeypatch.setattr(limiter, "enabled", False)
    upload_export(pro_account)
    photo_uri = create_photo(pro_account)
    return {
        "id": photo_uri.removeprefix("/files/"),
        "horseId": pro_account.create("horses", photoUri=photo_uri),
        "email": pro_account.user["email"],
        "password": PASSWORD,
        "currentPassword": PASSWORD,
        "timeZone": "Europe/London",
        "date": format_instant()[:10],
        **dict.fromkeys(("createdAt", "updatedAt", "startedAt"), format_instant()),
    }


def substitute_values(generated_values, valid_values):
    if not isinstance(generated_values, dict):
        return generated_values
    return {name: valid_values.get(name, value) for name, value in generated_values.items()}


@schema.parametrize()
@settings(max_examples=25, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_operation_conforms(case, app, pro_account, valid_values):
    options = {"app": app, "headers": {"Authorization": f"Bearer {pro_account.token}"}, "checks": CHECKS}
    case.call_and_validate(**options)
    case.body = substitute_values(case.body, valid_values)
    if case.method == "GET":
        case.path_parameters = substitute_values(case.path_parameters, valid_values)
    case.call_and_validate(**options)
