"""Revocable sessions, and the bearer tokens that name them."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, exists, func, select, update

from hoofnote.config import SESSION_LIFETIME
from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.sync_epoch import SyncEpoch
from hoofnote.models.user import User, UserSession
from hoofnote.services.sync_epoch import get_epoch

SELECT_CALLER = select(
    User,
    exists().where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now()),
    select(SyncEpoch.value).scalar_subquery(),
).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID
    epoch: UUID


@dataclass(frozen=True)
class IssuedToken:
    token: str
    user: User
    server_time: datetime


def issue_token(caller: Caller) -> IssuedToken:
    claims = {"sid": str(caller.session_id), "epoch": str(caller.epoch)}
    token = create_access_token(str(caller.user.id), additional_claims=claims)
    return IssuedToken(token, caller.user, datetime.now(UTC))


def start_session(user: User) -> IssuedToken:
    session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    epoch = get_epoch()
    db.session.commit()
    return issue_token(Caller(user, session.id, epoch))


def refresh_session(caller: Caller) -> IssuedToken:
    """Extend the session. Earlier tokens stay valid, so a lost response signs nobody out."""
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    db.session.execute(update(UserSession).filter_by(id=caller.session_id).values(expires_at=expires_at))
    db.session.commit()
    return issue_token(caller)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).filter_by(id=session_id))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= func.now()))
    db.session.commit()


@lru_cache(maxsize=4096)
def verify_signature(token: str) -> Mapping[str, Any]:
    """Return the claims. Only what cannot change is cached: `load_caller` checks expiry and revocation."""
    try:
        return decode_token(token, allow_expired=True)
    except (JWTExtendedException, PyJWTError):
        raise ApiError("invalid_token", "The token is malformed or has a wrong signature.") from None


def load_caller(token: str) -> Caller:
    """Resolve `token`, or raise the 401 that tells the app what to keep."""
    claims = verify_signature(token)
    if claims["exp"] <= time.time():
        raise ApiError("invalid_token", "The token is expired.")
    session_id = UUID(claims["sid"])
    parameters = {"user_id": UUID(claims["sub"]), "session_id": session_id}
    row = db.session.execute(SELECT_CALLER, parameters).first()
    if row is None:
        # A restored backup can lack an account that was never deleted; its phones must keep their records.
        if claims["epoch"] != str(get_epoch()):
            raise ApiError("invalid_token", "The token predates a database restore.")
        raise ApiError("account_deleted", "The token's user no longer exists.")
    user, is_session_active, epoch = row
    if not is_session_active:
        raise ApiError("invalid_token", "The session is expired or revoked.")
    return Caller(user, session_id, epoch)
