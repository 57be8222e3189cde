import subprocess
import sys

import pytest

from hoofnote.config import REQUIRED_VARIABLES, ConfigurationError, load_production_config
from hoofnote.production import build_external_services

ENVIRONMENT = {
    **dict.fromkeys(REQUIRED_VARIABLES, "x" * 32),
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1:0",
    "S3_ENDPOINT_URL": "http://127.0.0.1:0",
}


def test_entry_point_refuses_to_start_without_secrets():
    result = subprocess.run([sys.executable, "-m", "hoofnote.wsgi"], env={}, capture_output=True, text=True)
    assert result.returncode == 1
    assert result.stderr.startswith("Missing environment variables: SECRET_KEY, DATABASE_URL, REDIS_URL")


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("TRUSTED_PROXY_COUNT", "-1"), ("MAIL_SECURITY", "ssl")]
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_production_config({**ENVIRONMENT, name: value})


def test_only_providers_with_a_client_id_are_offered():
    external_services = build_external_services(
        {**ENVIRONMENT, "APPLE_CLIENT_ID": "", "GOOGLE_CLIENT_ID": "id"}
    )
    assert [provider.id for provider in external_services.identity_providers] == ["google"]
