"""The production entry point."""

import os

from hoofnote.application import create_app
from hoofnote.config import ConfigurationError, load_production_config

try:
    app = create_app(load_production_config(os.environ))
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
