from uuid import UUID, uuid4

from sqlalchemy import select, update

from hoofnote.extensions import db
from hoofnote.models.sync_epoch import SyncEpoch


def get_epoch() -> UUID:
    return db.session.execute(select(SyncEpoch.value)).scalar_one()


def rotate_epoch() -> UUID:
    epoch = uuid4()
    db.session.execute(update(SyncEpoch).values(value=epoch))
    db.session.commit()
    return epoch
