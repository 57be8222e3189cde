"""Fields that refuse every value PostgreSQL or the app could not store."""

import re
from datetime import UTC, date, datetime
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_EMAIL_LENGTH = 254
# The system's database also lists two names that are not zones, which the app's `Intl` would refuse.
TIME_ZONES = available_timezones() - {"localtime", "Factory"}


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"Year must be between {MIN_YEAR} and {MAX_YEAR}.")


def validate_time_zone(name: str) -> None:
    if name not in TIME_ZONES:
        raise ValidationError("Not an IANA time zone name.")


class Text(fields.String):
    """A trimmed string without NUL. A required one must not be blank."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        length = validate.Length(min=1 if kwargs.get("required") else None, max=max_length)
        super().__init__(validate=[length, *kwargs.pop("validate", [])], **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if "\0" in text:
            raise ValidationError("Must not contain NUL.")
        return text.strip()


class Email(Text):
    """An account's email address, in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            MAX_EMAIL_LENGTH, validate=[validate.Email()], metadata={"format": "email"}, **kwargs
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class MailedCode(Text):
    """A code without the spaces and hyphens that people type between its digits."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return re.sub(r"[\s-]", "", super()._deserialize(value, attr, data, **kwargs))


class Password(fields.String):
    def __init__(self, min_length: int = 8) -> None:
        super().__init__(required=True, validate=validate.Length(min=min_length, max=128))


class Instant(fields.AwareDateTime):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        validate_year(instant)
        return instant.astimezone(UTC)


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate_year, **kwargs)


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **kwargs)


class BoundedFloat(fields.Float):
    def __init__(self, minimum: float, maximum: float, **kwargs: Any) -> None:
        super().__init__(validate=[validate.Range(minimum, maximum), *kwargs.pop("validate", [])], **kwargs)


class Choice(fields.String):
    def __init__(self, *choices: str, **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(choices), **kwargs)
