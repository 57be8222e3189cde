"""flask-smorest, adapted to the contract's error shape and bearer authentication."""

from typing import Any

import flask_smorest
from flask import Flask, current_app, request
from flask.typing import ResponseReturnValue
from sqlalchemy import exc
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from hoofnote.config import MAX_JSON_BYTES
from hoofnote.errors import ApiError, ErrorCode, ServiceUnavailableError
from hoofnote.request_log import describe_exception
from hoofnote.schemas.base import Schema
from hoofnote.schemas.error import ErrorSchema

CODE_BY_STATUS: dict[int | None, ErrorCode] = {
    400: "malformed_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    415: "malformed_request",
    429: "rate_limited",
}


def read_body(max_bytes: int) -> bytes:
    # Werkzeug truncates a chunked body at the limit without an error; the extra byte reveals that.
    request.max_content_length = max_bytes + 1
    content = request.get_data()
    if len(content) > max_bytes:
        raise RequestEntityTooLarge
    return content


def read_json_body() -> Any:
    """Parse with the application's JSON provider, and refuse a body of another media type."""
    read_body(MAX_JSON_BYTES)
    return request.get_json()


class JsonBodyParser(FlaskParser):
    def load_json(self, req: Any, schema: Any) -> Any:
        return read_json_body()


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = JsonBodyParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        """Instantiate `schema` once. Given a class, webargs copies all its fields for every request."""
        return super().arguments(schema(), **options)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(app, spec_kwargs={"security": [{"bearerAuth": []}]})
        self.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
        app.register_error_handler(ApiError, render_error)
        for error_type in (ServiceUnavailableError, exc.OperationalError, exc.TimeoutError):
            app.register_error_handler(error_type, report_outage)

    def handle_http_exception(self, error: HTTPException) -> ResponseReturnValue:
        headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
        return *render_error(convert_http_exception(error)), headers


def render_error(error: ApiError) -> tuple[dict[str, Any], int]:
    return error.body, error.status


def report_outage(error: Exception) -> tuple[dict[str, Any], int]:
    message = error.message if isinstance(error, ServiceUnavailableError) else "The database is unavailable."
    current_app.logger.error("%s %s", message, describe_exception(error.__cause__ or error))
    return render_error(ApiError("service_unavailable", message))


def convert_http_exception(error: HTTPException) -> ApiError:
    if error.code == 422:
        # webargs attaches the messages to the exception, under the request location that failed.
        (field_errors,) = vars(error)["data"]["messages"].values()
        message = f"Invalid fields: {', '.join(field_errors)}."
        return ApiError("validation_failed", message, fieldErrors=field_errors)
    return ApiError(CODE_BY_STATUS.get(error.code, "internal_error"), str(error.description))
