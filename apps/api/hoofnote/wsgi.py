"""The production entry point of the API."""

import os

from hoofnote.config import ConfigurationError
from hoofnote.production import create_production_app
from hoofnote.request_log import configure_logging

configure_logging()
try:
    app = create_production_app(os.environ)
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
