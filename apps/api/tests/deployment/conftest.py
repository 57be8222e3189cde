import sys
from contextlib import ExitStack
from pathlib import Path

import pytest

from tests.accounts import sign_up
from tests.deployment.deployment import Deployment


@pytest.fixture(scope="package")
def deployment(pytestconfig, tmp_path_factory):
    installation = Path(pytestconfig.getoption("installation") or sys.prefix)
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, installation, tmp_path_factory.mktemp("deployment"))


@pytest.fixture
def client(deployment):
    return deployment.create_client()


@pytest.fixture
def account(client):
    return sign_up(client)
