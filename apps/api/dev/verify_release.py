"""Installs the wheel outside the checkout and tests it: `python -m dev.verify_release`."""

import os
import subprocess
import sys
from tempfile import TemporaryDirectory

from dev.production_setup import API_DIRECTORY, run_documented_command

INSTALL_STEPS = ("poetry build", "poetry run pip freeze", "python3 -m venv", '"$INSTALLATION/bin/pip"')


def verify_release() -> int:
    with TemporaryDirectory(prefix="hoofnote-release-") as installation:
        for prefix in INSTALL_STEPS:
            run_documented_command(prefix, {**os.environ, "INSTALLATION": installation}, API_DIRECTORY)
        command = [sys.executable, "-m", "pytest", "tests/deployment", f"--installation={installation}"]
        return subprocess.run(command, cwd=API_DIRECTORY).returncode


if __name__ == "__main__":
    sys.exit(verify_release())
