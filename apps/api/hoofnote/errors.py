"""The error codes of the HTTP contract, and the exception that carries one."""

from typing import Any, Literal

ErrorCode = Literal[
    "malformed_request",
    "invalid_credentials",
    "invalid_token",
    "account_deleted",
    "plan_limit_reached",
    "pro_required",
    "wrong_password",
    "not_found",
    "method_not_allowed",
    "email_in_use",
    "parent_missing",
    "clock_skew",
    "cursor_expired",
    "receipt_in_use",
    "payload_too_large",
    "storage_limit_reached",
    "validation_failed",
    "unsupported_file",
    "invalid_receipt",
    "invalid_reset_code",
    "rate_limited",
    "assistant_limit_reached",
    "internal_error",
    "assistant_unavailable",
    "service_unavailable",
]

STATUS_BY_CODE: dict[ErrorCode, int] = {
    "malformed_request": 400,
    "invalid_credentials": 401,
    "invalid_token": 401,
    "account_deleted": 401,
    "plan_limit_reached": 402,
    "pro_required": 402,
    "wrong_password": 403,
    "not_found": 404,
    "method_not_allowed": 405,
    "email_in_use": 409,
    "parent_missing": 409,
    "clock_skew": 409,
    "cursor_expired": 409,
    "receipt_in_use": 409,
    "payload_too_large": 413,
    "storage_limit_reached": 413,
    "validation_failed": 422,
    "unsupported_file": 422,
    "invalid_receipt": 422,
    "invalid_reset_code": 422,
    "rate_limited": 429,
    "assistant_limit_reached": 429,
    "internal_error": 500,
    "assistant_unavailable": 503,
    "service_unavailable": 503,
}


class ApiError(Exception):
    """A refusal. `details` become additional camelCase members of the response body."""

    def __init__(self, code: ErrorCode, message: str, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.body = {"code": code, "message": message, **details}
        self.status = STATUS_BY_CODE[code]


class ServiceUnavailableError(Exception):
    """An outside service failed. The same request or job may succeed later."""

    def __init__(self, service_name: str) -> None:
        super().__init__(service_name)
        self.message = f"{service_name} is unavailable."


def build_field_error(field_name: str, message: str) -> ApiError:
    return ApiError(
        "validation_failed", f"Invalid fields: {field_name}.", fieldErrors={field_name: [message]}
    )
