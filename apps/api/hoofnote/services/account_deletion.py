from uuid import UUID

from sqlalchemy import delete

from hoofnote.extensions import db
from hoofnote.models.files import StoredFile
from hoofnote.models.user import User
from hoofnote.services.file_removal import record_removals, request_purge
from hoofnote.services.revisions import commit_revision, reserve_revisions


def delete_account(user_id: UUID) -> None:
    """Foreign keys cascade to every row of the user. Their other devices pull, and get `account_deleted`."""
    revision = reserve_revisions(user_id)
    file_count = record_removals(StoredFile.user_id == user_id)
    db.session.execute(delete(User).filter_by(id=user_id))
    commit_revision(user_id, revision)
    if file_count:
        request_purge()
