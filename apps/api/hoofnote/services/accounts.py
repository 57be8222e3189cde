from collections.abc import Mapping
from typing import Any

from flask import current_app
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.user import User
from hoofnote.services.revisions import edit_user


def hash_password(password: str) -> str:
    return generate_password_hash(password, method=current_app.config["PASSWORD_HASH_METHOD"])


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_user(email: str, password: str | None, **settings: Any) -> User:
    user = User(email=email, password_hash=hash_password(password) if password else None, **settings)
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError:
        raise ApiError("email_in_use", "An account with this email exists.") from None
    return user


def verify_password(user: User, password: str) -> bool:
    """On a match, lock the user's row, so that no reset or deletion commits before the caller does."""
    if user.password_hash is None or not check_password_hash(user.password_hash, password):
        return False
    # The comparison is slow, and the password may have changed during it.
    query = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    return db.session.scalar(query.with_for_update(key_share=True)) is not None


def authenticate_user(email: str, password: str) -> User:
    user = find_user(email)
    if user is None or user.password_hash is None:
        # Spend the same time as a real comparison, so that timing does not reveal which emails exist.
        hash_password(password)
    elif verify_password(user, password):
        return user
    raise ApiError("invalid_credentials", "The email and password do not match.")


def update_settings(user: User, settings: Mapping[str, Any]) -> User:
    with edit_user(user):
        for name, value in settings.items():
            setattr(user, name, value)
    return user
