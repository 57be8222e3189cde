from sqlalchemy import func, select, update

from hoofnote.extensions import db


def count_rows(app, table):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(table))


def move_back(app, column, interval):
    """Subtract `interval` from `column` in every row, as if that much time had passed."""
    with app.app_context():
        db.session.execute(update(column.class_).values({column: column - interval}))
        db.session.commit()
