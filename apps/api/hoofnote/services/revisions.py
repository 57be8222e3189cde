"""Each user's revision counter, which orders their writes and drives the sync cursor."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, update

from hoofnote.errors import ApiError
from hoofnote.extensions import db, socketio
from hoofnote.models.user import User

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(revision=User.revision + bindparam("revision_count"))
    .returning(User.revision)
)


def reserve_revisions(user_id: UUID, revision_count: int = 1) -> int:
    """Advance the counter by `revision_count` and return its new value.

    The user's row stays locked until the transaction ends, so revisions commit in order.
    """
    parameters = {"user_id": user_id, "revision_count": revision_count}
    revision = db.session.connection().execute(INCREMENT_REVISION, parameters).scalar()
    if revision is None:
        raise ApiError("account_deleted", "The token's user no longer exists.")
    return int(revision)


def lock_user(user_id: UUID) -> None:
    reserve_revisions(user_id, 0)


def commit_revision(user_id: UUID, revision: int) -> None:
    """Commit the transaction, then tell the user's devices to pull."""
    db.session.commit()
    socketio.emit("revision", {"revision": revision}, to=str(user_id))


@contextmanager
def edit_user(user: User) -> Iterator[None]:
    """Lock and reload `user`, then commit the block's changes as one revision."""
    revision = reserve_revisions(user.id)
    db.session.refresh(user)
    yield
    commit_revision(user.id, revision)
