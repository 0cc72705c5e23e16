from sqlalchemy import select

from evenday.database import Base, db


def read_tables(app):
    """Return the rows of every table in the metadata, keyed by table name."""
    with app.app_context():
        return {
            table.name: db.session.execute(select(table).order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }
