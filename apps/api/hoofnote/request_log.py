"""Request ids, and log lines that hold no header, query string or body."""

import logging
import re
import time
import traceback
from typing import Any
from urllib.parse import quote
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

logger = logging.getLogger("hoofnote.requests")


def describe_exception(error: BaseException) -> str:
    """Keep the first line only: PostgreSQL's further lines can quote a row, with its user's notes."""
    first_line = str(error).partition("\n")[0]
    return f"{type(error).__name__}: {first_line}"


class RequestFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_app_context() else "-"
        return super().format(record)

    def formatException(self, exception_info: Any) -> str:  # noqa: N802
        _, error, stack = exception_info
        return f"Traceback:\n{''.join(traceback.format_tb(stack))}{describe_exception(error)}"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RequestFormatter(LOG_FORMAT))
    # Libraries log only warnings: at INFO, Flask-Limiter prints its keys, which hold emails.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("hoofnote").setLevel(logging.INFO)


def assign_request_id() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.request_start = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = (time.perf_counter() - g.request_start) * 1000
    logger.info("%s %s %d %.1f ms", request.method, quote(request.path), response.status_code, duration_ms)
    return response


def register_request_log(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)
