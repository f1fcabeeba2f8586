from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import func, select, update

from dawuro.database import open_transaction


def insert_row(row):
    with open_transaction() as session:
        session.add(row)
    return row


def update_row(row, **values):
    model = type(row)
    with open_transaction() as session:
        session.execute(update(model).where(model.id == row.id).values(**values))


def reload_row(row):
    """Return the committed state of `row`, or None if it was deleted."""
    with open_transaction() as session:
        return session.get(type(row), row.id)


def count_rows(model, *conditions):
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(model).where(*conditions))


def get_error(response):
    """Return (status, code), as in `assert get_error(response) == (404, "not_found")`."""
    return response.status_code, response.json().get("code")


def run_concurrent_calls(function, arguments):
    """Call `function` with each argument, on threads that start together; return the results."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
