"""The production entry point of the API."""

import os

from hoofnote.config import ConfigurationError
from hoofnote.production import create_production_app

try:
    app = create_production_app(os.environ)
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
