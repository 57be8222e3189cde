"""Changing a password, and resetting it with a mailed code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from hoofnote.adapters.external_services import get_external_services
from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.credentials import ResetCode
from hoofnote.models.user import User, UserSession
from hoofnote.services.accounts import find_user, hash_password, verify_password
from hoofnote.services.sessions import Caller

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5
MAIL_SUBJECT = "Your Hoofnote password reset code"
MAIL_BODY = """Your code is {code}

Enter it in Hoofnote within {minutes} minutes to choose a new password.

If you didn't ask for a code, you can ignore this email. Your password hasn't changed.
"""


def replace_password(user: User, password: str, kept_session_id: UUID | None = None) -> None:
    """Revoke the pending reset code and every session but `kept_session_id`. The caller commits."""
    user.password_hash = hash_password(password)
    db.session.execute(delete(ResetCode).filter_by(user_id=user.id))
    db.session.execute(
        delete(UserSession).filter_by(user_id=user.id).where(UserSession.id != kept_session_id)
    )


def change_password(caller: Caller, current_password: str, new_password: str) -> None:
    if not verify_password(caller.user, current_password):
        raise ApiError("wrong_password", "currentPassword is not the account's password.")
    replace_password(caller.user, new_password, kept_session_id=caller.session_id)
    db.session.commit()


def digest_code(code: str) -> str:
    """A keyed digest, because a plain hash of so short a code is reversed in seconds."""
    return hmac.new(current_app.config["SECRET_KEY"].encode(), code.encode(), "sha256").hexdigest()


def request_reset_code(email: str) -> None:
    """Only the job looks the account up, so neither the response nor its timing depends on `email`."""
    get_external_services().job_runner.enqueue_job("send_reset_code", email)


def send_reset_code(email: str) -> None:
    user = find_user(email)
    if user is None:
        return
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_digest": digest_code(code), "attempt_count": 0, "expires_at": expires_at}
    statement = insert(ResetCode).values(user_id=user.id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=[ResetCode.user_id], set_=values))
    db.session.commit()
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    get_external_services().mailer.send_mail(user.email, MAIL_SUBJECT, body)


def reset_password(email: str, code: str, new_password: str) -> User:
    """The caller commits. Counting the attempt locks the code's row, so concurrent guesses all count."""
    reset_code = db.session.scalar(
        update(ResetCode)
        .where(ResetCode.user_id == select(User.id).filter_by(email=email).scalar_subquery())
        .where(ResetCode.attempt_count < MAX_ATTEMPT_COUNT, ResetCode.expires_at > func.now())
        .values(attempt_count=ResetCode.attempt_count + 1)
        .returning(ResetCode)
    )
    if reset_code is None or not hmac.compare_digest(reset_code.code_digest, digest_code(code)):
        db.session.commit()
        raise ApiError("invalid_reset_code", "code is wrong, expired, used or out of attempts.")
    user = db.session.get_one(User, reset_code.user_id)
    replace_password(user, new_password)
    return user


def delete_expired_reset_codes() -> None:
    db.session.execute(delete(ResetCode).where(ResetCode.expires_at <= func.now()))
    db.session.commit()
