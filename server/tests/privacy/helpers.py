from dawuro.models import Base
from dawuro.users.models import User
from tests.factories import create_auth_headers


def delete_account(client, user):
    return client.delete("/me", headers=create_auth_headers(user))


def list_user_columns():
    """Return every column that has a foreign key to `users`."""
    return [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    ]
