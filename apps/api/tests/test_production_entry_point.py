import subprocess
import sys


def test_entry_point_refuses_to_start_without_secrets():
    result = subprocess.run([sys.executable, "-m", "hoofnote.wsgi"], env={}, capture_output=True, text=True)
    assert result.returncode == 1
    assert result.stderr.startswith("Missing environment variables: SECRET_KEY, DATABASE_URL, REDIS_URL")
